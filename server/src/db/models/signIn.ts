import type { SocialProvider } from '@stoopside/contract';
import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  NonAttribute,
  Sequelize,
} from 'sequelize';
import { generatedId, keyPart } from './columns';
import { User } from './people';

export class SignInCode extends Model<InferAttributes<SignInCode>> {
  declare emailHash: string;
  declare codeHash: string;
  declare attempts: number;
  declare expiresAt: Date;
}

export class SocialLogin extends Model<InferAttributes<SocialLogin>> {
  declare provider: SocialProvider;
  declare subject: string;
  declare userId: string;

  declare user: NonAttribute<User>;
}

export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
  declare id: CreationOptional<string>;
  declare tokenHash: string;
  declare userId: string;
  /** The DeviceToken that goes when this session signs out. */
  declare deviceToken: string | null;
  declare createdAt: Date;

  declare user: NonAttribute<User>;
}

export function defineSignInModels(sequelize: Sequelize): void {
  SignInCode.init(
    {
      emailHash: keyPart(DataTypes.TEXT),
      codeHash: DataTypes.TEXT,
      attempts: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sign_in_codes' },
  );
  SocialLogin.init(
    { provider: keyPart(DataTypes.TEXT), subject: keyPart(DataTypes.TEXT), userId: DataTypes.UUID },
    { sequelize, tableName: 'social_logins' },
  );
  Session.init(
    {
      id: generatedId(),
      tokenHash: DataTypes.TEXT,
      userId: DataTypes.UUID,
      deviceToken: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sessions' },
  );

  SocialLogin.belongsTo(User, { as: 'user', foreignKey: 'userId' });
  Session.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
