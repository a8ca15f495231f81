import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '../../core/theme';
import { FooterHeight } from './Screen';
import { usePullToRefresh } from './usePullToRefresh';

interface ScrollBodyProps {
  /** 16 in lists, 20 in forms and 24 on sign-in. */
  gutter?: 'lg' | 'xl' | 'xxl';
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

const ROOM_FOR_AN_ERROR = 48;

/** Scrolls, and keeps the field being typed in clear of the keyboard and the screen's footer. */
export function ScrollBody({ gutter = 'lg', onRefresh, children }: ScrollBodyProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={useContext(FooterHeight) + ROOM_FOR_AN_ERROR}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      style={styles.scroller}
    >
      <View style={[styles.content, { paddingHorizontal: space[gutter], gap: space[gutter] }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { paddingTop: space.lg, paddingBottom: space.xxl },
});
