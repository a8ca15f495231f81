export { MapScreen } from './screens/MapScreen';
export { watchMapVisibility } from './store/visibility';
