export { Conversation } from './components/Conversation';
export { useOfflineChats, useOpenDirectChat, useUnreadMessageCount } from './hooks/useChats';
export { ChatFilesScreen } from './screens/ChatFilesScreen';
export { ChatScreen } from './screens/ChatScreen';
export { ChatsScreen } from './screens/ChatsScreen';
export { clearUnsentWork, restoreOutbox } from './store/outbox';
export { listenForMessages } from './sync/incoming';
export { startSending } from './sync/outgoing';
