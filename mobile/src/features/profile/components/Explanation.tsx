import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { IconTile, HStack, Panel, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';

interface ExplanationProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function Explanation({ icon, title, text }: ExplanationProps): ReactElement {
  return (
    <Panel>
      <HStack gap="md">
        <IconTile icon={icon} size={36} tone="warm" />
        <Text role="heading" variant="row">
          {title}
        </Text>
      </HStack>
      <Text variant="small" color={colors.textSecondary}>
        {text}
      </Text>
    </Panel>
  );
}
