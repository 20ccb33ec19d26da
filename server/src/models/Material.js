import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Material = sequelize.define(
  'Material',
  {
    teamId: {type: DataTypes.UUID, primaryKey: true},
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    kind: DataTypes.TEXT,
    title: DataTypes.TEXT,
    url: DataTypes.TEXT,
    mediaId: DataTypes.UUID,
    sizeBytes: DataTypes.INTEGER,
    createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
  },
  {tableName: 'materials'},
);
