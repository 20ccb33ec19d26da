import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const MailOptOut = sequelize.define(
  'MailOptOut',
  {
    teamId: {type: DataTypes.UUID, primaryKey: true},
    addressHash: {type: DataTypes.TEXT, primaryKey: true},
    createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
  },
  {tableName: 'mail_opt_outs'},
);
