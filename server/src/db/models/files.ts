import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';
import { generatedId, keyPart } from './columns';

/** One use of an upload. A copy is a row of its own, which shares the bytes. */
export class StoredFile extends Model<
  InferAttributes<StoredFile>,
  InferCreationAttributes<StoredFile>
> {
  declare key: CreationOptional<string>;
  /** Names the bytes in the file store: the `key` of the upload that brought them. */
  declare contentKey: string;
  declare uploaderId: string;
  /** Set while the file is one of a hang's documents. */
  declare hangId: string | null;
  declare name: string;
  declare mime: string;
  declare sizeBytes: number;
  declare createdAt: Date;
}

/** Bytes whose last file is gone, until they are off the disk too. */
export class PendingErasure extends Model<InferAttributes<PendingErasure>> {
  declare contentKey: string;
}

export function defineFileModels(sequelize: Sequelize): void {
  StoredFile.init(
    {
      key: generatedId(),
      contentKey: DataTypes.UUID,
      uploaderId: DataTypes.UUID,
      hangId: DataTypes.UUID,
      name: DataTypes.TEXT,
      mime: DataTypes.TEXT,
      sizeBytes: DataTypes.INTEGER,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'stored_files' },
  );
  PendingErasure.init({ contentKey: keyPart() }, { sequelize, tableName: 'pending_erasures' });
}
