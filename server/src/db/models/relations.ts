import type { AdminReport, ReportReason, ReportStatus } from '@stoopside/contract';
import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';
import { generatedId, keyPart } from './columns';

export class CrewLink extends Model<InferAttributes<CrewLink>> {
  declare ownerId: string;
  declare memberId: string;
  declare addedAt: Date;
}

/** Someone the owner does not want offered under "People you met". */
export class CrewDismissal extends Model<InferAttributes<CrewDismissal>> {
  declare ownerId: string;
  declare memberId: string;
}

export class Block extends Model<InferAttributes<Block>> {
  declare blockerId: string;
  declare blockedId: string;
  /** The name that the blocker could see when blocking. A later one must not reach them. */
  declare blockedName: string | null;
  declare createdAt: Date;
}

export class Report extends Model<InferAttributes<Report>, InferCreationAttributes<Report>> {
  declare id: CreationOptional<string>;
  declare reporterId: string;
  declare targetUserId: string;
  declare messageId: string | null;
  declare messageCopy: AdminReport['message'];
  /** The community whose admins read it. Null for a report made to the operator. */
  declare communityId: string | null;
  declare reason: ReportReason;
  declare text: string | null;
  declare status: ReportStatus;
  declare mailedAt: Date | null;
  declare createdAt: Date;
}

export function defineRelationModels(sequelize: Sequelize): void {
  CrewLink.init(
    { ownerId: keyPart(), memberId: keyPart(), addedAt: DataTypes.DATE },
    { sequelize, tableName: 'crew_links' },
  );
  CrewDismissal.init(
    { ownerId: keyPart(), memberId: keyPart() },
    { sequelize, tableName: 'crew_dismissals' },
  );
  Block.init(
    {
      blockerId: keyPart(),
      blockedId: keyPart(),
      blockedName: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'blocks' },
  );
  Report.init(
    {
      id: generatedId(),
      reporterId: DataTypes.UUID,
      targetUserId: DataTypes.UUID,
      messageId: DataTypes.UUID,
      messageCopy: DataTypes.JSONB,
      communityId: DataTypes.UUID,
      reason: DataTypes.TEXT,
      text: DataTypes.TEXT,
      status: DataTypes.TEXT,
      mailedAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'reports' },
  );
}
