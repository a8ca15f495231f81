import type {
  Arrival,
  Confirmation,
  HangStatus,
  HangType,
  LeftReason,
  ParticipantState,
} from '@stoopside/contract';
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
  declare inviteOnly: boolean;
  /** Its community is or was a home. It stays set, so that a change of type reveals nothing. */
  declare inHome: boolean;
  /** Soonest first while finding a time, and otherwise null. */
  declare timeOptions: Date[] | null;
  /** Can lag behind the clock: read it through `statusAt`. */
  declare status: HangStatus;
  declare cancelReason: string | null;
  declare communityTold: boolean | null;
  declare chatId: string | null;
  declare clientId: string | null;
  /** The first of the hangs that this one repeats, as a later week or through Host again. */
  declare originalId: string | null;
  declare seriesId: string | null;
  declare weekNumber: CreationOptional<number>;
  /** Those who were at the host's daily limit of invitations when this week was posted. */
  declare regularsToInvite: CreationOptional<string[]>;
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
  declare confirmation: Confirmation | null;
  /** Their answer while finding a time. */
  declare availableTimes: Date[] | null;
  declare leftReason: LeftReason | null;
  /** They gave up a seat after the start, which still counts as having had one. */
  declare leftAfterStart: CreationOptional<boolean>;
  /** The host, a block or an admin put them out. The host's next yes clears it. */
  declare excluded: CreationOptional<boolean>;
  declare askedAt: Date | null;
  declare invitedAt: Date | null;
  declare updatedAt: Date;

  declare hang: NonAttribute<Hang>;
  declare user: NonAttribute<User>;
}

/** One for each invitation ever sent, which is what the limits on inviting count. */
export class HangInvitation extends Model<
  InferAttributes<HangInvitation>,
  InferCreationAttributes<HangInvitation>
> {
  declare id: CreationOptional<string>;
  declare hangId: string;
  declare hostId: string;
  declare userId: string;
  declare createdAt: Date;
}

export class HangAnnouncement extends Model<
  InferAttributes<HangAnnouncement>,
  InferCreationAttributes<HangAnnouncement>
> {
  declare id: CreationOptional<string>;
  /** The order in which they were written. */
  declare serial: CreationOptional<string>;
  declare hangId: string;
  declare clientId: string | null;
  declare text: string;
  declare createdAt: Date;
}

/** What the weeks of a weekly hang share. Title, note, cap and audience come from the latest week. */
export class HangSeries extends Model<
  InferAttributes<HangSeries>,
  InferCreationAttributes<HangSeries>
> {
  declare id: CreationOptional<string>;
  declare hostId: string;
  declare communityId: string;
  declare latestHangId: string;
  declare active: boolean;
  declare timeZone: string;
  /** Every week has the weekday and wall-clock time that this has in `timeZone`. */
  declare firstStart: Date;
  /** When the latest week would start, had it not been moved for that week only. */
  declare latestStart: Date;
  declare placeText: string | null;
  /** In a row, before the latest week. */
  declare weeksWithoutGuests: number;

  declare latestHang: NonAttribute<Hang>;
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
      inviteOnly: DataTypes.BOOLEAN,
      inHome: DataTypes.BOOLEAN,
      timeOptions: DataTypes.ARRAY(DataTypes.DATE),
      status: DataTypes.TEXT,
      cancelReason: DataTypes.TEXT,
      communityTold: DataTypes.BOOLEAN,
      chatId: DataTypes.UUID,
      clientId: DataTypes.UUID,
      originalId: DataTypes.UUID,
      seriesId: DataTypes.UUID,
      weekNumber: DataTypes.INTEGER,
      regularsToInvite: DataTypes.ARRAY(DataTypes.UUID),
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
      confirmation: DataTypes.TEXT,
      availableTimes: DataTypes.ARRAY(DataTypes.DATE),
      leftReason: DataTypes.TEXT,
      leftAfterStart: DataTypes.BOOLEAN,
      excluded: DataTypes.BOOLEAN,
      askedAt: DataTypes.DATE,
      invitedAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'hang_participants' },
  );
  HangInvitation.init(
    {
      id: generatedId(),
      hangId: DataTypes.UUID,
      hostId: DataTypes.UUID,
      userId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'hang_invitations' },
  );
  HangAnnouncement.init(
    {
      id: generatedId(),
      serial: { type: DataTypes.BIGINT, autoIncrement: true },
      hangId: DataTypes.UUID,
      clientId: DataTypes.UUID,
      text: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'hang_announcements' },
  );
  HangSeries.init(
    {
      id: generatedId(),
      hostId: DataTypes.UUID,
      communityId: DataTypes.UUID,
      latestHangId: DataTypes.UUID,
      active: DataTypes.BOOLEAN,
      timeZone: DataTypes.TEXT,
      firstStart: DataTypes.DATE,
      latestStart: DataTypes.DATE,
      placeText: DataTypes.TEXT,
      weeksWithoutGuests: DataTypes.INTEGER,
    },
    { sequelize, tableName: 'hang_series' },
  );

  Hang.belongsTo(Community, { as: 'community', foreignKey: 'communityId' });
  Hang.belongsTo(User, { as: 'host', foreignKey: 'hostId' });
  Hang.hasMany(HangParticipant, { as: 'participants', foreignKey: 'hangId' });
  HangParticipant.belongsTo(Hang, { as: 'hang', foreignKey: 'hangId' });
  HangParticipant.belongsTo(User, { as: 'user', foreignKey: 'userId' });
  HangSeries.belongsTo(Hang, { as: 'latestHang', foreignKey: 'latestHangId' });
}
