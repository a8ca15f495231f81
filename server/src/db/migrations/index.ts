import { people } from './001-people';
import { communities } from './002-communities';
import { hangs } from './003-hangs';
import { chats } from './004-chats';
import { relations } from './005-relations';
import { sharedState } from './006-shared-state';
import { accounts } from './007-accounts';
import { storedText } from './008-stored-text';
import { memberships } from './009-memberships';
import { reports } from './010-reports';
import { hangPlans } from './011-hang-plans';
import { weeklyHangs } from './012-weekly-hangs';
import { messages } from './013-messages';
import { fileSearch } from './014-file-search';
import { updates } from './015-updates';
import { mail } from './016-mail';
import { eventPayloads } from './017-event-payloads';

/** In the order they run. A released one is never edited: add another. */
export const migrations = [
  { name: '001-people', sql: people },
  { name: '002-communities', sql: communities },
  { name: '003-hangs', sql: hangs },
  { name: '004-chats', sql: chats },
  { name: '005-relations', sql: relations },
  { name: '006-shared-state', sql: sharedState },
  { name: '007-accounts', sql: accounts },
  { name: '008-stored-text', up: storedText },
  { name: '009-memberships', sql: memberships },
  { name: '010-reports', sql: reports },
  { name: '011-hang-plans', sql: hangPlans },
  { name: '012-weekly-hangs', sql: weeklyHangs },
  { name: '013-messages', sql: messages },
  { name: '014-file-search', up: fileSearch },
  { name: '015-updates', sql: updates },
  { name: '016-mail', sql: mail },
  { name: '017-event-payloads', sql: eventPayloads },
];
