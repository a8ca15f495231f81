import type { ParticipantState, PlanChange, UpdateKind } from '@stoopside/contract';
import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';
import { generatedId, keyPart } from './columns';

export interface UpdateDetails {
  /** The host's own words: an announcement, or the reason for a cancellation. */
  text?: string | null;
  /** The guest's state after an invitation was accepted, or a time picked. */
  state?: ParticipantState;
  /** The hang's title at the time, for a reader who can no longer see the hang. */
  hangTitle?: string;
  /** The member who joined had been removed before. */
  isReturn?: boolean;
}

export class Update extends Model<InferAttributes<Update>, InferCreationAttributes<Update>> {
  declare id: CreationOptional<string>;
  /** The order in which updates were made. */
  declare serial: CreationOptional<string>;
  declare userId: string;
  declare hangId: string | null;
  declare communityId: string | null;
  declare actorId: string | null;
  declare kind: UpdateKind;
  declare change: PlanChange | null;
  declare details: CreationOptional<UpdateDetails>;
  declare read: CreationOptional<boolean>;
  /** A later update shows in its place. The row stays, since a phone's read mark may name it. */
  declare replaced: CreationOptional<boolean>;
  declare createdAt: Date;
}

/** A hang that its community has been told of, or is about to be. */
export class NewHangNotice extends Model<InferAttributes<NewHangNotice>> {
  declare hangId: string;
  declare hostId: string;
  declare membersTold: boolean;
  declare createdAt: Date;
}

export function defineUpdateModels(sequelize: Sequelize): void {
  Update.init(
    {
      id: generatedId(),
      serial: { type: DataTypes.BIGINT, autoIncrement: true },
      userId: DataTypes.UUID,
      hangId: DataTypes.UUID,
      communityId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      change: DataTypes.JSONB,
      details: DataTypes.JSONB,
      read: DataTypes.BOOLEAN,
      replaced: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'updates' },
  );
  NewHangNotice.init(
    {
      hangId: keyPart(),
      hostId: DataTypes.UUID,
      membersTold: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'new_hang_notices' },
  );
}
