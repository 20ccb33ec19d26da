import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/** What the server knows of a lead in a history that a restore has replaced. See `recoverLead`. */
export const LeadBaseline = sequelize.define(
  'LeadBaseline',
  {
    leadId: {type: DataTypes.UUID, primaryKey: true},
    // The team's `restoreId` during that history, or the team's id before its first restore.
    historyId: {type: DataTypes.UUID, primaryKey: true},
    version: DataTypes.INTEGER,
    versionsByMemberId: DataTypes.JSONB,
    // Encrypted JSON, and null for a tombstone.
    parts: DataTypes.BLOB,
  },
  {tableName: 'lead_baselines'},
);
