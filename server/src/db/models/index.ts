/** Models name each table's columns. Constraints and indexes are in the migrations. */
import type { Sequelize } from 'sequelize';
import { defineChatModels } from './chats';
import { defineCommunityModels } from './communities';
import { defineHangModels } from './hangs';
import { definePeopleModels } from './people';
import { defineRelationModels } from './relations';
import { defineSignInModels } from './signIn';

export { Chat, ChatRead, Message, StoredFile } from './chats';
export { Community, InviteLink, Membership } from './communities';
export { Hang, HangParticipant, Update } from './hangs';
export { DeviceToken, Presence, User } from './people';
export { Block, CrewDismissal, CrewLink, Report } from './relations';
export { Session, SignInCode, SocialLogin } from './signIn';

export function defineModels(sequelize: Sequelize): void {
  definePeopleModels(sequelize);
  defineSignInModels(sequelize);
  defineCommunityModels(sequelize);
  defineHangModels(sequelize);
  defineChatModels(sequelize);
  defineRelationModels(sequelize);
}
