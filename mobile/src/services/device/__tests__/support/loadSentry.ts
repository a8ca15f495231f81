// Sentry starts a timer as it loads, which would hold Jest open. Import this file before it.
jest.useFakeTimers();
jest.requireActual('@sentry/react-native');
jest.useRealTimers();
