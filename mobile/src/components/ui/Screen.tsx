import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../core/theme';
import { OfflineStrip } from './OfflineStrip';

export const FooterHeight = createContext(0);

interface ScreenProps {
  header: ReactNode;
  /** Stays at the bottom, and rides above the keyboard. */
  footer?: ReactNode;
  white?: boolean;
  /** The content keeps clear of the home bar by itself. */
  reachesBottom?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  white,
  reachesBottom,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar || reachesBottom ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, white && styles.white, !footer && { paddingBottom: bottomInset }]}>
      {header}
      <OfflineStrip />
      <View style={styles.body}>
        <FooterHeight value={footerHeight}>{children}</FooterHeight>
      </View>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: space.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  white: { backgroundColor: colors.surface },
  body: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
