import { requireNativeModule } from 'expo';
import { playSuccessHaptic } from '../haptics';

it('tries the success pattern, and does not mind a phone that cannot play it', () => {
  const native = requireNativeModule('ExpoHaptics');
  native.notificationAsync = jest.fn().mockRejectedValue(new Error('No vibrator'));

  playSuccessHaptic();

  expect(native.notificationAsync).toHaveBeenCalledWith('success');
});
