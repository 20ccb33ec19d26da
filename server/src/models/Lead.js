import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/** Only services/leads/leadWriter.js writes these rows. */
export const Lead = sequelize.define(
  'Lead',
  {
    id: {type: DataTypes.UUID, primaryKey: true},
    teamId: DataTypes.UUID,
    eventId: DataTypes.UUID,
    sequenceNumber: DataTypes.INTEGER,
    version: DataTypes.INTEGER,
    updatedAt: DataTypes.DATE,
    // The start of the retention period, and null for a tombstone.
    receivedAt: DataTypes.DATE,
    // Set while the lead is soft-deleted, and null for a tombstone.
    deletedAt: DataTypes.DATE,
    // The member who has yet to do the follow-up.
    pendingAssigneeId: DataTypes.UUID,
    schemaVersion: DataTypes.SMALLINT,
    // The encrypted JSON of the compact lead or tombstone, exactly as the API returns it.
    document: DataTypes.BLOB,
  },
  {tableName: 'leads'},
);
