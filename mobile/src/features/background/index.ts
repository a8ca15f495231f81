export { refreshInBackground } from './refreshInBackground';
