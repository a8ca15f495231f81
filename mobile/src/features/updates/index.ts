export { UpdatesBell } from './components/UpdatesBell';
export { useNotificationRouting } from './hooks/useNotificationRouting';
export { listenForUpdates } from './hooks/useUpdates';
export { notifyOfNewUpdates } from './localNotifications';
export { UpdatesScreen } from './screens/UpdatesScreen';
export { forgetUpdateMarks, keepUpdateMarks } from './store/marks';
