import type { ReportReceipt } from '@stoopside/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen, ScreenHeader, ScrollBody } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { useBlock, useBlockedPeople } from '../hooks/useBlocking';

interface ReportSentProps {
  receipt: ReportReceipt;
  targetUserId: string;
}

export function ReportSent({ receipt, targetUserId }: ReportSentProps): ReactElement {
  const stack = useStack();
  const { askToBlock, isBlocking } = useBlock(targetUserId);
  const isBlocked = useBlockedPeople().data?.some(({ id }) => id === targetUserId);
  const blockToo = { label: t('safety.blockToo'), busy: isBlocking, onPress: askToBlock };

  return (
    <Screen
      white
      header={<ScreenHeader />}
      footer={<Button label={t('common.done')} onPress={() => stack.goBack()} />}
    >
      <ScrollBody>
        <EmptyState
          icon={ShieldCheck}
          title={t('safety.reportSent')}
          message={t(`safety.audience.${receipt.audience}`)}
          action={isBlocked ? undefined : { ...blockToo, variant: 'secondary' }}
        />
      </ScrollBody>
    </Screen>
  );
}
