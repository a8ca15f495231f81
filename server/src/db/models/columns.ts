import { DataTypes, type DataType, type ModelAttributeColumnOptions } from 'sequelize';

export function generatedId(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

export function keyPart(type: DataType = DataTypes.UUID): ModelAttributeColumnOptions {
  return { type, primaryKey: true };
}
