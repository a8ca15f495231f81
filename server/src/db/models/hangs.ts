import type { Arrival, HangStatus, HangType, ParticipantState } from '@stoopside/contract';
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
import { User } from './people';

export class Hang extends Model<InferAttributes<Hang>, InferCreationAttributes<Hang>> {
  declare id: CreationOptional<string>;
  declare communityId: string;
  declare hostId: string;
  declare type: HangType;
  declare title: string;
  declare note: string | null;
  declare startsAt: Date;
  declare placeText: string | null;
  declare cap: number | null;
  declare showNearby: boolean;
  /** Can lag behind the clock: read it through `statusAt`. */
  declare status: HangStatus;
  declare chatId: string | null;
  declare createdAt: Date;

  declare community: NonAttribute<Community>;
  declare host: NonAttribute<User>;
  declare participants: NonAttribute<HangParticipant[]>;
}

export class HangParticipant extends Model<
  InferAttributes<HangParticipant>,
  InferCreationAttributes<HangParticipant>
> {
  declare hangId: string;
  declare userId: string;
  declare state: ParticipantState;
  /** The order in which people reached their states, which a timestamp could leave tied. */
  declare turn: number;
  declare note: string | null;
  declare arrival: Arrival | null;
  declare askedAt: Date | null;
  declare invitedAt: Date | null;
  declare updatedAt: Date;

  declare hang: NonAttribute<Hang>;
  declare user: NonAttribute<User>;
}

export function defineHangModels(sequelize: Sequelize): void {
  Hang.init(
    {
      id: generatedId(),
      communityId: DataTypes.UUID,
      hostId: DataTypes.UUID,
      type: DataTypes.TEXT,
      title: DataTypes.TEXT,
      note: DataTypes.TEXT,
      startsAt: DataTypes.DATE,
      placeText: DataTypes.TEXT,
      cap: DataTypes.INTEGER,
      showNearby: DataTypes.BOOLEAN,
      status: DataTypes.TEXT,
      chatId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'hangs' },
  );
  HangParticipant.init(
    {
      hangId: keyPart(),
      userId: keyPart(),
      state: DataTypes.TEXT,
      turn: DataTypes.INTEGER,
      note: DataTypes.TEXT,
      arrival: DataTypes.TEXT,
      askedAt: DataTypes.DATE,
      invitedAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'hang_participants' },
  );

  Hang.belongsTo(Community, { as: 'community', foreignKey: 'communityId' });
  Hang.belongsTo(User, { as: 'host', foreignKey: 'hostId' });
  Hang.hasMany(HangParticipant, { as: 'participants', foreignKey: 'hangId' });
  HangParticipant.belongsTo(Hang, { as: 'hang', foreignKey: 'hangId' });
  HangParticipant.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
