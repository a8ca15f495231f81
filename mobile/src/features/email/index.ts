export { EmailSwitches } from './components/EmailSwitches';
