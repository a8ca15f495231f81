export { keepSession } from './keepSession';
