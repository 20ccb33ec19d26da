import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/**
 * Everything that was erased from an event's list. Devices apply it to their copies without a
 * download, and return it after a backup restore.
 */
export const AttendeeErasure = sequelize.define(
  'AttendeeErasure',
  {
    eventId: {type: DataTypes.UUID, primaryKey: true},
    teamId: DataTypes.UUID,
    attendeeIds: DataTypes.ARRAY(DataTypes.UUID),
    // Every attendee whose `receivedAt` is not later is erased too.
    receivedUntil: DataTypes.DATE,
  },
  {tableName: 'attendee_erasures'},
);
