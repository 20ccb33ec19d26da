import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/** The record of an export for a CRM. It shares the id of its `Export`, which it outlives. */
export const CrmExport = sequelize.define(
  'CrmExport',
  {
    id: {type: DataTypes.UUID, primaryKey: true},
    teamId: DataTypes.UUID,
    eventId: DataTypes.UUID,
    // The admin who requested it.
    memberId: DataTypes.UUID,
    preset: DataTypes.TEXT,
    scope: DataTypes.TEXT,
    // With the scope `repeat`.
    repeatedExportId: DataTypes.UUID,
    isDownloaded: {type: DataTypes.BOOLEAN, defaultValue: false},
    createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
    // Set from a device's download until its delivery is confirmed or cancelled.
    pendingSince: DataTypes.DATE,
    // Its leads count as exported only once this is set.
    deliveredAt: DataTypes.DATE,
  },
  {tableName: 'crm_exports'},
);
