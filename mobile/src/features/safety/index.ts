export { SafetyRows } from './components/SafetyRows';
export { BlockedPeopleScreen } from './screens/BlockedPeopleScreen';
export { ReportScreen } from './screens/ReportScreen';
