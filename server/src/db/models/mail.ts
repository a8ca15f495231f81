import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';
import { keyPart } from './columns';

/** An update, a message or a report that waits to be e-mailed. It holds no text and no address. */
export class MailItem extends Model<InferAttributes<MailItem>, InferCreationAttributes<MailItem>> {
  /** The order in which items were queued. */
  declare id: CreationOptional<string>;
  /** Null for the operator. */
  declare userId: string | null;
  declare updateId: string | null;
  declare messageId: string | null;
  declare reportId: string | null;
  declare isNewHang: CreationOptional<boolean>;
  /** Null if it causes no e-mail of its own, and only rides along with the person's next. */
  declare dueAt: Date | null;
  /** Until then a process is sending it, and no other may. */
  declare claimedUntil: Date | null;
  declare failingSince: Date | null;
  declare createdAt: Date;
}

/** An e-mail to a user. The kinds of news that it held are those that its unsubscribe link stops. */
export class Email extends Model<InferAttributes<Email>, InferCreationAttributes<Email>> {
  declare tokenHash: string;
  declare userId: string;
  /** Updates other than new hangs. */
  declare hasUpdates: boolean;
  declare hasChats: boolean;
  declare newHangCommunityIds: string[];
  declare createdAt: Date;
  /** Null until the mail server has accepted it. */
  declare sentAt: Date | null;
}

/** The latest message of a chat that a person has been e-mailed about. */
export class EmailedChat extends Model<InferAttributes<EmailedChat>> {
  declare userId: string;
  declare chatId: string;
  declare seq: number;
}

/** Someone with no row wants both kinds. */
export class EmailPreference extends Model<
  InferAttributes<EmailPreference>,
  InferCreationAttributes<EmailPreference>
> {
  declare userId: string;
  declare chats: CreationOptional<boolean>;
  declare updates: CreationOptional<boolean>;
}

export function defineMailModels(sequelize: Sequelize): void {
  MailItem.init(
    {
      id: { ...keyPart(DataTypes.BIGINT), autoIncrement: true },
      userId: DataTypes.UUID,
      updateId: DataTypes.UUID,
      messageId: DataTypes.UUID,
      reportId: DataTypes.UUID,
      isNewHang: { type: DataTypes.BOOLEAN, defaultValue: false },
      dueAt: DataTypes.DATE,
      claimedUntil: DataTypes.DATE,
      failingSince: DataTypes.DATE,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'mail_items' },
  );
  Email.init(
    {
      tokenHash: keyPart(DataTypes.TEXT),
      userId: DataTypes.UUID,
      hasUpdates: DataTypes.BOOLEAN,
      hasChats: DataTypes.BOOLEAN,
      newHangCommunityIds: DataTypes.ARRAY(DataTypes.UUID),
      createdAt: DataTypes.DATE,
      sentAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'emails' },
  );
  EmailedChat.init(
    { userId: keyPart(), chatId: keyPart(), seq: DataTypes.INTEGER },
    { sequelize, tableName: 'emailed_chats' },
  );
  EmailPreference.init(
    { userId: keyPart(), chats: DataTypes.BOOLEAN, updates: DataTypes.BOOLEAN },
    { sequelize, tableName: 'email_preferences' },
  );
}
