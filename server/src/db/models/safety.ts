import type { AdminReport, ReportReason, ReportStatus } from '@stoopside/contract';
import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  NonAttribute,
  Sequelize,
} from 'sequelize';
import { Message } from './chats';
import { generatedId, keyPart } from './columns';
import { Community } from './communities';
import { User } from './people';

export class Block extends Model<InferAttributes<Block>> {
  declare blockerId: string;
  declare blockedId: string;
  /** The name that the blocker could see when blocking. A later one must not reach them. */
  declare blockedName: string | null;
  declare createdAt: Date;

  declare blocked: NonAttribute<User>;
}

export class Report extends Model<InferAttributes<Report>, InferCreationAttributes<Report>> {
  declare id: CreationOptional<string>;
  declare reporterId: string;
  declare clientId: string | null;
  declare targetUserId: string;
  declare messageId: string | null;
  declare messageCopy: AdminReport['message'];
  declare hangCopy: AdminReport['hang'];
  /** The community whose admins read it. Null for a report made to the operator. */
  declare communityId: string | null;
  declare reason: ReportReason;
  declare text: string | null;
  declare status: ReportStatus;
  /** When its e-mail to the operator was queued. */
  declare mailedAt: Date | null;
  declare createdAt: Date;

  declare reporter: NonAttribute<User>;
  declare target: NonAttribute<User>;
  declare message: NonAttribute<Message | null>;
  declare community: NonAttribute<Community | null>;
}

export function defineSafetyModels(sequelize: Sequelize): void {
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
      clientId: DataTypes.UUID,
      targetUserId: DataTypes.UUID,
      messageId: DataTypes.UUID,
      messageCopy: DataTypes.JSONB,
      hangCopy: DataTypes.JSONB,
      communityId: DataTypes.UUID,
      reason: DataTypes.TEXT,
      text: DataTypes.TEXT,
      status: DataTypes.TEXT,
      mailedAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'reports' },
  );

  Block.belongsTo(User, { as: 'blocked', foreignKey: 'blockedId' });
  Report.belongsTo(User, { as: 'reporter', foreignKey: 'reporterId' });
  Report.belongsTo(User, { as: 'target', foreignKey: 'targetUserId' });
  Report.belongsTo(Message, { as: 'message', foreignKey: 'messageId' });
  Report.belongsTo(Community, { as: 'community', foreignKey: 'communityId' });
}
