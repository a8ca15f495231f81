import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../../core/theme';
import { Button, type ButtonProps } from './Button';
import { VStack } from './Layout';
import { Text } from './Text';

export interface NoticeProps {
  title?: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: ButtonProps;
}

export function Notice({
  title,
  message,
  icon: Icon = Info,
  tone = 'neutral',
  action,
}: NoticeProps): ReactElement {
  const { ink, tint } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon size={20} color={ink} />
      <VStack fill>
        {title !== undefined && (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        )}
        <Text variant="small" color={title ? colors.textSecondary : ink}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button small variant="link" {...action} />
          </View>
        )}
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  // Lines the link's words up with the message above it.
  action: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.sm },
});
