import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { IconTile, Line, Panel, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';

interface ExplanationProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function Explanation({ icon, title, text }: ExplanationProps): ReactElement {
  return (
    <Panel>
      <Line gap="md">
        <IconTile icon={icon} size={36} tone="warm" />
        <Text role="heading" variant="row">
          {title}
        </Text>
      </Line>
      <Text variant="small" color={colors.secondText}>
        {text}
      </Text>
    </Panel>
  );
}
