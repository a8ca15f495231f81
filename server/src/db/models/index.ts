/**
 * Models name each table's columns and associations. Constraints and indexes are in the migrations.
 * An association is set on a row only when its query included it.
 */
import type { Sequelize } from 'sequelize';
import { defineChatModels } from './chats';
import { defineCommunityModels } from './communities';
import { defineCrewModels } from './crew';
import { defineFileModels } from './files';
import { defineHangModels } from './hangs';
import { defineMailModels } from './mail';
import { definePeopleModels } from './people';
import { definePresenceModels } from './presence';
import { defineSafetyModels } from './safety';
import { defineSignInModels } from './signIn';
import { defineUpdateModels } from './updates';

export * from './chats';
export * from './communities';
export * from './crew';
export * from './files';
export * from './hangs';
export * from './mail';
export * from './people';
export * from './presence';
export * from './safety';
export * from './signIn';
export * from './updates';

/** Each comes after the models that it belongs to. */
export function defineModels(sequelize: Sequelize): void {
  definePeopleModels(sequelize);
  defineSignInModels(sequelize);
  definePresenceModels(sequelize);
  defineCrewModels(sequelize);
  defineCommunityModels(sequelize);
  defineHangModels(sequelize);
  defineFileModels(sequelize);
  defineChatModels(sequelize);
  defineSafetyModels(sequelize);
  defineUpdateModels(sequelize);
  defineMailModels(sequelize);
}
