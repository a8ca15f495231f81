import { people } from './001-people';
import { communities } from './002-communities';
import { hangs } from './003-hangs';
import { chats } from './004-chats';
import { relations } from './005-relations';
import { sharedState } from './006-shared-state';
import { updates } from './016-updates';
import { mail } from './017-mail';

/** In the order they run. A released one is never edited: add another. */
export const migrations = [
  { name: '001-people', sql: people },
  { name: '002-communities', sql: communities },
  { name: '003-hangs', sql: hangs },
  { name: '004-chats', sql: chats },
  { name: '005-relations', sql: relations },
  { name: '006-shared-state', sql: sharedState },
  { name: '016-updates', sql: updates },
  { name: '017-mail', sql: mail },
];
