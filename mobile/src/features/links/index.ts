export { isOnScreen, openLink, type StackNavigation } from './openLink';
export { usePendingLink, watchLinks } from './store/pendingLink';
