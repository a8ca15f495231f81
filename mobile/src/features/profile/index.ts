export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { EditProfileScreen } from './screens/EditProfileScreen';
export { HangsTogetherScreen } from './screens/HangsTogetherScreen';
export { PersonScreen } from './screens/PersonScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export { SettingsScreen } from './screens/SettingsScreen';
