/** The kinds of line in the panel that says when and where a hang is. */
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, LinkedText, Tappable, Text } from '../../../../components/ui';
import { colors, space, TOUCH_TARGET } from '../../../../core/theme';
import { useServices } from '../../../../services';

interface FactProps {
  icon: LucideIcon;
  text: string;
}

export function Fact({
  icon: Icon,
  text,
  children,
}: FactProps & { children?: ReactNode }): ReactElement {
  const { openUrl } = useServices().device;
  return (
    <HStack gap="md">
      <Icon size={18} color={colors.textTertiary} />
      <LinkedText openUrl={openUrl} selectable={!children} style={styles.text}>
        {text}
      </LinkedText>
      {children}
    </HStack>
  );
}

export function FactLink({ onPress, ...fact }: FactProps & { onPress: () => void }): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.link}>
      <Fact {...fact}>
        <ChevronRight size={18} color={colors.textTertiary} />
      </Fact>
    </Tappable>
  );
}

export function FactCaption({ icon: Icon, text }: FactProps): ReactElement {
  return (
    <HStack gap="md">
      <Icon size={18} color={colors.textTertiary} />
      <Text variant="caption" color={colors.textTertiary} style={styles.text}>
        {text}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: 6 },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingRight: space.md },
});
