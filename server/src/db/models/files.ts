import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';
import { generatedId } from './columns';

export class StoredFile extends Model<
  InferAttributes<StoredFile>,
  InferCreationAttributes<StoredFile>
> {
  declare key: CreationOptional<string>;
  declare uploaderId: string;
  declare name: string;
  declare mime: string;
  declare sizeBytes: number;
  declare createdAt: Date;
}

export function defineFileModels(sequelize: Sequelize): void {
  StoredFile.init(
    {
      key: generatedId(),
      uploaderId: DataTypes.UUID,
      name: DataTypes.TEXT,
      mime: DataTypes.TEXT,
      sizeBytes: DataTypes.INTEGER,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'stored_files' },
  );
}
