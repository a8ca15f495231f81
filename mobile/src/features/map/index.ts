export { MapScreen } from './screens/MapScreen';
export { useMayPrompt, watchMapVisibility } from './store/visibility';
