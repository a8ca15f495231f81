export { ChoiceRow } from './ChoiceRow';
export { LinkRow } from './LinkRow';
export { PersonRow } from './PersonRow';
export { Row } from './Row';
export { SwitchRow } from './SwitchRow';
