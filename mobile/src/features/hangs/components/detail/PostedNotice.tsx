import { MAX_DAILY_ANNOUNCED_HANGS, type Hang } from '@stoopside/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Notice } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { useShareHang } from '../../hooks/useShareHang';
import { describeWhoWasTold } from '../../wording';

/** Tells the host who has heard of the hang that they just posted. */
export function PostedNotice({ hang }: { hang: Hang }): ReactElement {
  const share = { label: t('postedHang.share'), onPress: useShareHang(hang) };

  if (hang.inviteOnly) {
    return (
      <Notice
        tone="good"
        icon={CircleCheck}
        title={t('postedHang.private')}
        message={t('postedHang.privateHint')}
      />
    );
  }
  if (!hang.communityTold) {
    return (
      <Notice
        tone="warning"
        title={describeWhoWasTold(hang)}
        message={t('postedHang.notToldHint', { count: MAX_DAILY_ANNOUNCED_HANGS })}
        action={share}
      />
    );
  }
  return (
    <Notice
      tone="good"
      icon={CircleCheck}
      title={describeWhoWasTold(hang)}
      message={t('postedHang.shareHint')}
      action={share}
    />
  );
}
