import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Export = sequelize.define(
  'Export',
  {
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    teamId: DataTypes.UUID,
    eventId: DataTypes.UUID,
    // The admin who requested it.
    memberId: DataTypes.UUID,
    delivery: {type: DataTypes.TEXT, defaultValue: 'download'},
    // With the delivery `email`, until the link is used.
    linkHash: DataTypes.TEXT,
    format: DataTypes.TEXT,
    filter: {type: DataTypes.TEXT, defaultValue: 'all'},
    minScore: DataTypes.INTEGER,
    language: DataTypes.TEXT,
    fileName: DataTypes.TEXT,
    status: {type: DataTypes.TEXT, defaultValue: 'queued'},
    errorCode: DataTypes.TEXT,
    progress: {type: DataTypes.REAL, defaultValue: 0},
    // The leads in the file. The erasure of any one of them deletes the export.
    leadIds: {type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: []},
    // Likewise, the people from visitor lists.
    attendeeIds: {type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: []},
    leadCount: DataTypes.INTEGER,
    sizeBytes: DataTypes.BIGINT,
    createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
    // The time of creation, then of the worker's last progress report.
    heartbeatAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
    expiresAt: DataTypes.DATE,
  },
  {tableName: 'exports'},
);
