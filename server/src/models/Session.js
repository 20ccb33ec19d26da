import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Session = sequelize.define(
  'Session',
  {
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    memberId: DataTypes.UUID,
    refreshTokenHash: DataTypes.TEXT,
    previousRefreshTokenHash: DataTypes.TEXT,
    // Null while the session is valid.
    endReason: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
  },
  {tableName: 'sessions'},
);
