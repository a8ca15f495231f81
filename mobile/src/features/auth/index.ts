export { useOpenPage } from './hooks/useOpenPage';
export { EnterCodeScreen } from './screens/EnterCodeScreen';
export { SignInScreen } from './screens/SignInScreen';
