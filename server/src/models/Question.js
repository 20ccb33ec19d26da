import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Question = sequelize.define(
  'Question',
  {
    eventId: {type: DataTypes.UUID, primaryKey: true},
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    order: DataTypes.INTEGER,
    text: DataTypes.TEXT,
    type: DataTypes.TEXT,
    options: DataTypes.JSONB,
    required: DataTypes.BOOLEAN,
    condition: DataTypes.JSONB,
  },
  {tableName: 'questions'},
);
