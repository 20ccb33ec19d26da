import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/** A colleague without an account, to whom members forward leads. The address never changes. */
export const Recipient = sequelize.define(
  'Recipient',
  {
    teamId: {type: DataTypes.UUID, primaryKey: true},
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    name: DataTypes.TEXT,
    email: DataTypes.TEXT,
    status: DataTypes.TEXT,
    createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
  },
  {tableName: 'recipients'},
);
