import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const ApiToken = sequelize.define(
  'ApiToken',
  {
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    teamId: DataTypes.UUID,
    // The admin who created it. Their demotion or removal deletes the row.
    memberId: DataTypes.UUID,
    name: DataTypes.TEXT,
    secretHash: DataTypes.TEXT,
    createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
    lastUsedAt: DataTypes.DATE,
  },
  {tableName: 'api_tokens'},
);
