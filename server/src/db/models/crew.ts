import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, NonAttribute, Sequelize } from 'sequelize';
import { keyPart } from './columns';
import { User } from './people';

export class CrewLink extends Model<InferAttributes<CrewLink>> {
  declare ownerId: string;
  declare memberId: string;
  declare addedAt: Date;

  declare member: NonAttribute<User>;
}

/** Someone the owner does not want offered under "People you met". */
export class CrewDismissal extends Model<InferAttributes<CrewDismissal>> {
  declare ownerId: string;
  declare memberId: string;
  /** Set if the owner removed them from the Crew, which can be undone for a short while. */
  declare removedFromCrewAt: Date | null;
}

export function defineCrewModels(sequelize: Sequelize): void {
  CrewLink.init(
    { ownerId: keyPart(), memberId: keyPart(), addedAt: DataTypes.DATE },
    { sequelize, tableName: 'crew_links' },
  );
  CrewDismissal.init(
    { ownerId: keyPart(), memberId: keyPart(), removedFromCrewAt: DataTypes.DATE },
    { sequelize, tableName: 'crew_dismissals' },
  );

  CrewLink.belongsTo(User, { as: 'member', foreignKey: 'memberId' });
}
