import type {
  Arrival,
  HangStatus,
  HangType,
  ParticipantState,
  PlanChange,
  UpdateKind,
} from '@stoopside/contract';
import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';
import { generatedId, keyPart } from './columns';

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
}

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
}
