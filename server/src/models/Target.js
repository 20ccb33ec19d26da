import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Target = sequelize.define(
  'Target',
  {
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    eventId: DataTypes.UUID,
    // Null for the team target.
    memberId: DataTypes.UUID,
    metric: DataTypes.TEXT,
    goal: DataTypes.INTEGER,
  },
  {tableName: 'targets'},
);
