export { LocationNotice } from './components/LocationNotice';
export {
  askForLocation,
  lastPosition,
  refreshPosition,
  useLocation,
  watchLocationAccess,
} from './store/location';
