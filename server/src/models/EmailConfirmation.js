import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const EmailConfirmation = sequelize.define(
  'EmailConfirmation',
  {
    memberId: {type: DataTypes.UUID, primaryKey: true},
    // The member's current address, or the one that replaces it once it is confirmed.
    email: DataTypes.TEXT,
    // Null until the job has generated the code.
    codeHash: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
  },
  {tableName: 'email_confirmations'},
);
