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
  /** How many wrong guesses were made at this address since the code was sent. */
  declare attempts: number;
  declare expiresAt: Date;
}

export class SocialLogin extends Model<InferAttributes<SocialLogin>> {
  declare provider: SocialProvider;
  declare subject: string;
  declare userId: string;

  declare user: NonAttribute<User>;
}

/** Kept only so that a sign-in with Apple can be revoked. */
export class AppleToken extends Model<InferAttributes<AppleToken>> {
  declare refreshToken: string;
  declare clientId: string;
  /** Null from the account's deletion until Apple has revoked the token. */
  declare userId: string | null;
}

export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
  declare id: CreationOptional<string>;
  declare tokenHash: string;
  declare userId: string;
  /** The DeviceToken that goes when this session signs out. */
  declare deviceToken: string | null;
  declare createdAt: Date;
  declare lastUsedAt: Date;

  declare user: NonAttribute<User>;
}

export function defineSignInModels(sequelize: Sequelize): void {
  SignInCode.init(
    {
      emailHash: keyPart(DataTypes.TEXT),
      codeHash: keyPart(DataTypes.TEXT),
      attempts: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sign_in_codes' },
  );
  SocialLogin.init(
    { provider: keyPart(DataTypes.TEXT), subject: keyPart(DataTypes.TEXT), userId: DataTypes.UUID },
    { sequelize, tableName: 'social_logins' },
  );
  AppleToken.init(
    { refreshToken: keyPart(DataTypes.TEXT), clientId: DataTypes.TEXT, userId: DataTypes.UUID },
    { sequelize, tableName: 'apple_tokens' },
  );
  Session.init(
    {
      id: generatedId(),
      tokenHash: DataTypes.TEXT,
      userId: DataTypes.UUID,
      deviceToken: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      lastUsedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sessions' },
  );

  SocialLogin.belongsTo(User, { as: 'user', foreignKey: 'userId' });
  Session.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
