export { InvitePicker } from './components/InvitePicker';
export { PeopleYouMet } from './components/PeopleYouMet';
export { useAddToCrew, useRemoveFromCrew } from './hooks/useCrew';
export { CrewScreen } from './screens/CrewScreen';
export { describeTimeTogether } from './timeTogether';
