import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const MailTemplate = sequelize.define(
  'MailTemplate',
  {
    teamId: {type: DataTypes.UUID, primaryKey: true},
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    name: DataTypes.TEXT,
    subject: DataTypes.TEXT,
    body: DataTypes.TEXT,
    language: DataTypes.TEXT,
    materialIds: {type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: []},
    createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
  },
  {tableName: 'mail_templates'},
);
