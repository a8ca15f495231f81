import type { PlanChange, UpdateKind } from '@stoopside/contract';
import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  NonAttribute,
  Sequelize,
} from 'sequelize';
import { generatedId } from './columns';
import { Hang } from './hangs';
import { User } from './people';

export class Update extends Model<InferAttributes<Update>, InferCreationAttributes<Update>> {
  declare id: CreationOptional<string>;
  /** The order in which updates were made. */
  declare serial: CreationOptional<string>;
  declare userId: string;
  declare hangId: string;
  declare actorId: string | null;
  declare kind: UpdateKind;
  declare change: PlanChange | null;
  declare read: boolean;
  declare createdAt: Date;

  declare hang: NonAttribute<Hang>;
  declare actor: NonAttribute<User | null>;
}

export function defineUpdateModels(sequelize: Sequelize): void {
  Update.init(
    {
      id: generatedId(),
      serial: { type: DataTypes.BIGINT, autoIncrement: true },
      userId: DataTypes.UUID,
      hangId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      change: DataTypes.JSONB,
      read: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'updates' },
  );

  Update.belongsTo(Hang, { as: 'hang', foreignKey: 'hangId' });
  Update.belongsTo(User, { as: 'actor', foreignKey: 'actorId' });
}
