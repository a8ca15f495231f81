import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';
import { generatedId, keyPart } from './columns';

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
  declare id: CreationOptional<string>;
  /** What proves ownership: `email:<address>`, or `<provider>:<subject>` with no trusted address. */
  declare authId: string;
  declare email: string | null;
  declare displayName: string | null;
  /** The name as `foldForSearch` gives it, for sorting and search. */
  declare searchName: CreationOptional<string>;
  /** The last part of `photoUrl`, whose first part follows the server's public address. */
  declare photoKey: string | null;
  declare bio: string | null;
  declare notificationsEnabled: CreationOptional<boolean>;
  declare timeZone: CreationOptional<string>;
  declare createdAt: Date;
  declare suspendedAt: Date | null;
  declare deletedAt: Date | null;
}

export class DeviceToken extends Model<InferAttributes<DeviceToken>> {
  declare token: string;
  declare platform: string;
  declare userId: string;
}

export function definePeopleModels(sequelize: Sequelize): void {
  User.init(
    {
      id: generatedId(),
      authId: DataTypes.TEXT,
      email: DataTypes.TEXT,
      displayName: DataTypes.TEXT,
      searchName: DataTypes.TEXT,
      photoKey: DataTypes.UUID,
      bio: DataTypes.TEXT,
      notificationsEnabled: DataTypes.BOOLEAN,
      timeZone: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      suspendedAt: DataTypes.DATE,
      deletedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'users' },
  );
  DeviceToken.init(
    { token: keyPart(DataTypes.TEXT), platform: DataTypes.TEXT, userId: DataTypes.UUID },
    { sequelize, tableName: 'device_tokens' },
  );
}
