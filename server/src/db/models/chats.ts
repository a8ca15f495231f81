import type { ChatKind } from '@stoopside/contract';
import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  NonAttribute,
  Sequelize,
} from 'sequelize';
import { generatedId, keyPart } from './columns';
import { Community } from './communities';
import { StoredFile } from './files';
import { Hang } from './hangs';
import { User } from './people';

export class Chat extends Model<InferAttributes<Chat>, InferCreationAttributes<Chat>> {
  declare id: CreationOptional<string>;
  declare kind: ChatKind;
  /** Set for a hang's chat too. */
  declare communityId: string | null;
  declare hangId: string | null;
  /** A direct chat's two people, sorted so that a pair has one chat. */
  declare memberIds: string[] | null;
  declare lastSeq: CreationOptional<number>;
  declare revision: CreationOptional<number>;
  declare createdAt: Date;

  declare community: NonAttribute<Community | null>;
  declare hang: NonAttribute<Hang | null>;
}

export interface MessageCopy {
  text: string | null;
  fileName: string | null;
}

export class Message extends Model<InferAttributes<Message>, InferCreationAttributes<Message>> {
  declare id: CreationOptional<string>;
  declare chatId: string;
  declare seq: number;
  declare senderId: string;
  declare clientId: string;
  declare text: string | null;
  declare fileKey: string | null;
  declare fileSearchName: string | null;
  declare hidden: CreationOptional<boolean>;
  declare pinnedAt: Date | null;
  declare deletedAt: Date | null;
  /** What a deleted message said, for as long as a report may still copy it. */
  declare copyForReports: MessageCopy | null;
  declare createdAt: Date;

  declare chat: NonAttribute<Chat>;
  declare sender: NonAttribute<User>;
  declare file: NonAttribute<StoredFile | null>;
}

/** How far a person has read a chat, and whether they have muted it. */
export class ChatRead extends Model<InferAttributes<ChatRead>> {
  declare chatId: string;
  declare userId: string;
  declare seq: number;
  declare muted: boolean;
}

export function defineChatModels(sequelize: Sequelize): void {
  Chat.init(
    {
      id: generatedId(),
      kind: DataTypes.TEXT,
      communityId: DataTypes.UUID,
      hangId: DataTypes.UUID,
      memberIds: DataTypes.ARRAY(DataTypes.UUID),
      lastSeq: DataTypes.INTEGER,
      revision: DataTypes.INTEGER,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'chats' },
  );
  Message.init(
    {
      id: generatedId(),
      chatId: DataTypes.UUID,
      seq: DataTypes.INTEGER,
      senderId: DataTypes.UUID,
      clientId: DataTypes.UUID,
      text: DataTypes.TEXT,
      fileKey: DataTypes.UUID,
      fileSearchName: DataTypes.TEXT,
      hidden: DataTypes.BOOLEAN,
      pinnedAt: DataTypes.DATE,
      deletedAt: DataTypes.DATE,
      copyForReports: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'messages' },
  );
  ChatRead.init(
    { chatId: keyPart(), userId: keyPart(), seq: DataTypes.INTEGER, muted: DataTypes.BOOLEAN },
    { sequelize, tableName: 'chat_reads' },
  );

  Chat.belongsTo(Community, { as: 'community', foreignKey: 'communityId' });
  Chat.belongsTo(Hang, { as: 'hang', foreignKey: 'hangId' });
  Message.belongsTo(Chat, { as: 'chat', foreignKey: 'chatId' });
  Message.belongsTo(User, { as: 'sender', foreignKey: 'senderId' });
  Message.belongsTo(StoredFile, { as: 'file', foreignKey: 'fileKey' });
  StoredFile.hasOne(Message, { as: 'message', foreignKey: 'fileKey' });

  Message.addScope('withSenderAndFile', {
    include: [
      { association: 'sender', attributes: ['id', 'displayName', 'photoKey'] },
      { association: 'file', attributes: ['key', 'name', 'mime', 'sizeBytes'] },
    ],
  });
  StoredFile.addScope('unused', {
    include: { association: 'message', attributes: [] },
    where: { hangId: null, '$message.id$': null },
  });
}
