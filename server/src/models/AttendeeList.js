import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/** An event has a row exactly while it has attendees. */
export const AttendeeList = sequelize.define(
  'AttendeeList',
  {
    eventId: {type: DataTypes.UUID, primaryKey: true},
    teamId: DataTypes.UUID,
    // Changes with every change to the attendees, which makes devices download them again.
    revision: DataTypes.UUID,
    attendeeCount: DataTypes.INTEGER,
    importedAt: DataTypes.DATE,
  },
  {tableName: 'attendee_lists'},
);
