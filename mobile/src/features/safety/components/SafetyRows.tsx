import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Group, LinkRow } from '../../../components/ui';
import { useStack, type ReportLocation } from '../../../core/routes';
import { t } from '../../../i18n';
import { useBlock } from '../hooks/useBlocking';

interface SafetyRowsProps {
  userId: string;
  name?: string;
  metIn?: ReportLocation;
}

export function SafetyRows({ userId, name, metIn }: SafetyRowsProps): ReactElement {
  const stack = useStack();
  const { askToBlock, isBlocking } = useBlock(userId, name);
  return (
    <Group>
      <LinkRow
        icon={Flag}
        title={t('safety.report')}
        onPress={() => stack.navigate('Report', { targetUserId: userId, ...metIn })}
      />
      <LinkRow
        destructive
        icon={Ban}
        title={t('safety.block')}
        busy={isBlocking}
        onPress={askToBlock}
      />
    </Group>
  );
}
