import type { JoinedVia, JoinPolicy, MembershipStatus, PlaceType, Role } from '@stoopside/contract';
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

export class Community extends Model<
  InferAttributes<Community>,
  InferCreationAttributes<Community>
> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare placeType: PlaceType;
  declare lat: number;
  declare lng: number;
  declare radiusM: number;
  declare joinPolicy: JoinPolicy;
  /** Its chat's last `seq` when it stopped being a home, or 0. */
  declare homeUntilSeq: CreationOptional<number>;
  declare createdBy: string;
  declare clientId: string | null;
  declare createdAt: Date;
  /** A deleted community keeps its row, since its hangs and their chats outlive it. */
  declare deletedAt: Date | null;

  declare memberships: NonAttribute<Membership[]>;
}

export class Membership extends Model<
  InferAttributes<Membership>,
  InferCreationAttributes<Membership>
> {
  declare communityId: string;
  declare userId: string;
  declare role: Role;
  declare joinedVia: JoinedVia;
  declare status: MembershipStatus;
  declare joinedAt: Date;
  declare leftAt: Date | null;
  declare removedAt: Date | null;
  /** The member reads the community chat's messages that have a higher `seq`. */
  declare readsAfterSeq: CreationOptional<number>;
  declare notifyNewHangs: CreationOptional<boolean>;
  /** Their last answer, in a home, to whether people nearby may see their hang. */
  declare showNearby: boolean | null;

  declare community: NonAttribute<Community>;
  declare user: NonAttribute<User>;
}

export class InviteLink extends Model<
  InferAttributes<InviteLink>,
  InferCreationAttributes<InviteLink>
> {
  declare id: CreationOptional<string>;
  declare communityId: string;
  declare code: string;
  declare createdBy: string;
  declare clientId: string | null;
  declare createdAt: Date;
  declare expiresAt: Date | null;
  declare maxUses: number | null;
  declare uses: CreationOptional<number>;
  declare revoked: CreationOptional<boolean>;

  declare community: NonAttribute<Community>;
}

export function defineCommunityModels(sequelize: Sequelize): void {
  Community.init(
    {
      id: generatedId(),
      name: DataTypes.TEXT,
      placeType: DataTypes.TEXT,
      lat: DataTypes.DOUBLE,
      lng: DataTypes.DOUBLE,
      radiusM: DataTypes.INTEGER,
      joinPolicy: DataTypes.TEXT,
      homeUntilSeq: DataTypes.INTEGER,
      createdBy: DataTypes.UUID,
      clientId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      deletedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'communities' },
  );
  Membership.init(
    {
      communityId: keyPart(),
      userId: keyPart(),
      role: DataTypes.TEXT,
      joinedVia: DataTypes.TEXT,
      status: DataTypes.TEXT,
      joinedAt: DataTypes.DATE,
      leftAt: DataTypes.DATE,
      removedAt: DataTypes.DATE,
      readsAfterSeq: DataTypes.INTEGER,
      notifyNewHangs: DataTypes.BOOLEAN,
      showNearby: DataTypes.BOOLEAN,
    },
    {
      sequelize,
      tableName: 'memberships',
      scopes: {
        active: { where: { status: 'active' } },
        admins: { where: { status: 'active', role: 'admin' } },
      },
    },
  );
  InviteLink.init(
    {
      id: generatedId(),
      communityId: DataTypes.UUID,
      code: DataTypes.TEXT,
      createdBy: DataTypes.UUID,
      clientId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      expiresAt: DataTypes.DATE,
      maxUses: DataTypes.INTEGER,
      uses: DataTypes.INTEGER,
      revoked: DataTypes.BOOLEAN,
    },
    {
      sequelize,
      tableName: 'invite_links',
      scopes: { unlimited: { where: { revoked: false, maxUses: null } } },
    },
  );

  Community.hasMany(Membership, { as: 'memberships', foreignKey: 'communityId' });
  Membership.belongsTo(Community, { as: 'community', foreignKey: 'communityId' });
  Membership.belongsTo(User, { as: 'user', foreignKey: 'userId' });
  InviteLink.belongsTo(Community, { as: 'community', foreignKey: 'communityId' });
}
