import { DataTypes, Model, Op } from 'sequelize';
import type { InferAttributes, NonAttribute, Sequelize } from 'sequelize';
import { keyPart } from './columns';
import { User } from './people';

export class Presence extends Model<InferAttributes<Presence>> {
  declare userId: string;
  declare lat: number;
  declare lng: number;
  declare visibleUntil: Date;
  /** When the person was last seen to have a socket open, if ever. */
  declare lastConnectedAt: Date | null;

  declare user: NonAttribute<User>;
}

export function definePresenceModels(sequelize: Sequelize): void {
  Presence.init(
    {
      userId: keyPart(),
      lat: DataTypes.DOUBLE,
      lng: DataTypes.DOUBLE,
      visibleUntil: DataTypes.DATE,
      lastConnectedAt: DataTypes.DATE,
    },
    {
      sequelize,
      tableName: 'presences',
      scopes: { visibleAt: (now: Date) => ({ where: { visibleUntil: { [Op.gt]: now } } }) },
    },
  );

  Presence.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
