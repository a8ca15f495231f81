/** Apple and Google each ask that their own button be used. */
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../../core/theme';
import { t } from '../../../i18n';
import type { SocialButtonProps } from '../types';

export function ProviderButton({ provider, onPress }: SocialButtonProps): ReactElement {
  if (provider === 'apple') {
    return (
      <AppleAuthenticationButton
        accessibilityRole="button"
        accessibilityLabel={t('device.social.apple')}
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={radius.control}
        onPress={onPress}
        style={styles.button}
      />
    );
  }
  return (
    <GoogleSigninButton
      accessibilityRole="button"
      accessibilityLabel={t('device.social.google')}
      size={GoogleSigninButton.Size.Wide}
      color="light"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 48 },
});
