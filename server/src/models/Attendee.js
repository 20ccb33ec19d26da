import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Attendee = sequelize.define(
  'Attendee',
  {
    eventId: {type: DataTypes.UUID, primaryKey: true},
    id: {type: DataTypes.UUID, primaryKey: true},
    teamId: DataTypes.UUID,
    // The server's time of the import that added the person. Retention counts from it.
    receivedAt: DataTypes.DATE,
    // HMACs, so that a lookup decrypts only the matches.
    addressHash: DataTypes.TEXT,
    badgeHash: DataTypes.TEXT,
    secondBadgeHash: DataTypes.TEXT,
    document: DataTypes.BLOB,
  },
  {tableName: 'attendees'},
);
