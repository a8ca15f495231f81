export { UpdatesBell } from './components/UpdatesBell';
export { useNotificationRouting } from './hooks/useNotificationRouting';
export { listenForUpdates } from './hooks/useUpdates';
export { UpdatesScreen } from './screens/UpdatesScreen';
