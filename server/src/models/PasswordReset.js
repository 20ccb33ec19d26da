import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const PasswordReset = sequelize.define(
  'PasswordReset',
  {
    memberId: {type: DataTypes.UUID, primaryKey: true},
    codeHash: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
  },
  {tableName: 'password_resets'},
);
