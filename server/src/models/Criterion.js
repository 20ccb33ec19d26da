import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Criterion = sequelize.define(
  'Criterion',
  {
    teamId: {type: DataTypes.UUID, primaryKey: true},
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    order: DataTypes.INTEGER,
    name: DataTypes.TEXT,
    weight: DataTypes.INTEGER,
  },
  {tableName: 'criteria'},
);
