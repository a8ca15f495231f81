import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../../core/theme';
import { IconTile } from '../IconTile';
import { Row } from './Row';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  destructive?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function LinkRow({ icon, destructive, busy, onPress, ...text }: LinkRowProps): ReactElement {
  return (
    <Row
      {...text}
      titleColor={destructive ? colors.danger : undefined}
      leading={<IconTile icon={icon} size={36} tone={destructive ? 'danger' : 'warm'} />}
      trailing={
        busy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <ChevronRight size={18} color={colors.textTertiary} />
        )
      }
      onPress={busy ? undefined : onPress}
    />
  );
}
