import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../core/theme';
import { t } from '../../i18n';
import { Text } from './Text';

interface SheetProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.35}
      accessibilityLabel={t('common.close')}
    />
  );
}

/** Keeps VoiceOver off the screen behind the sheet. */
function Layer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );
}

/** Open for as long as it is mounted, so it is never dismissed before it was presented. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  // It is drawn above the whole stack, and would stay over a screen that a link or a toast opens.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);

  useEffect(() => {
    // The library ignores Android's Back.
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      // An unmounted sheet reports its dismissal late, when another may be open in its place.
      onDismiss={() => sheet.current && onClose()}
      // Otherwise screen readers take the sheet as one element, and miss what is in it.
      accessible={false}
      topInset={insets.top + space.xxl}
      containerComponent={Layer}
      backdropComponent={Backdrop}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          {title !== undefined && (
            <Text role="heading" variant="header">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  sheet: { borderRadius: radius.sheet, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.strongBorder },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.xs },
});
