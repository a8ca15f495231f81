import type { Hang } from '@stoopside/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { Notice } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { clockTime } from '../../../../utils/time';
import { mayStillBeRunning } from '../../status';

export function CancelledNotice({ hang }: { hang: Hang }): ReactElement {
  const text = hang.cancelReason;
  const withoutReason = hang.weekly ? t('pastHang.stillRepeats') : t('pastHang.notHappening');
  return (
    <Notice
      tone="danger"
      icon={CalendarX}
      title={hang.weekly ? t('pastHang.skipped') : t('pastHang.cancelled')}
      message={text ? t('common.quoted', { text }) : withoutReason}
    />
  );
}

export function ExpiredNotice({ hang, now }: { hang: Hang; now: Date }): ReactElement {
  const title = mayStillBeRunning(hang, now)
    ? t('pastHang.startedAt', { time: clockTime(hang.startsAt) })
    : t('pastHang.ended');

  if (hang.myLeftReason === 'expired') {
    return <Notice title={title} message={t('pastHang.noSeat')} />;
  }
  if (hang.chatId) return <Notice title={title} message={t('pastHang.chatStays')} />;
  return <Notice message={title} />;
}
