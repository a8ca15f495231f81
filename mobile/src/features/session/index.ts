export { SessionProvider } from './components/SessionProvider';
export { readStoredSession } from './storedSession';
