export { screen } from '@testing-library/react-native';
export * from './backend';
export * from './gestures';
export { handset } from './handset';
export * from './phone';
