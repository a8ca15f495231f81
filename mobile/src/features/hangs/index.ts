export { CommunityHangs } from './components/lists/CommunityHangs';
export { useReminders } from './hooks/useReminders';
export { listenForHangChanges } from './liveChanges';
export { ActivityScreen } from './screens/ActivityScreen';
export { CreateHangScreen } from './screens/CreateHangScreen';
export { EditHangScreen } from './screens/EditHangScreen';
export { HangScreen } from './screens/HangScreen';
export { MyHangsScreen } from './screens/MyHangsScreen';
