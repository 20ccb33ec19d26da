import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/** A delivered notice to the admins. It covers everything received up to `receivedUntil`. */
export const RetentionNotice = sequelize.define(
  'RetentionNotice',
  {
    teamId: {type: DataTypes.UUID, primaryKey: true},
    receivedUntil: {type: DataTypes.DATE, primaryKey: true},
    sentAt: DataTypes.DATE,
  },
  {tableName: 'retention_notices'},
);
