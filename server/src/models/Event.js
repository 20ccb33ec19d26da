import {DEFAULT_CURRENCY} from '@fairjot/domain';
import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Event = sequelize.define(
  'Event',
  {
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    teamId: DataTypes.UUID,
    name: DataTypes.TEXT,
    startDate: DataTypes.DATEONLY,
    endDate: DataTypes.DATEONLY,
    timeZone: DataTypes.TEXT,
    archived: {type: DataTypes.BOOLEAN, defaultValue: false},
    // In whole units of `currency`, or null.
    cost: DataTypes.INTEGER,
    currency: {type: DataTypes.TEXT, defaultValue: DEFAULT_CURRENCY},
    // The pull cursor: lead writes raise the sequence number, and a backup restore changes the epoch.
    sequenceNumber: {type: DataTypes.INTEGER, defaultValue: 0},
    epoch: {type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4},
  },
  {tableName: 'events'},
);
