import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Team = sequelize.define(
  'Team',
  {
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    name: DataTypes.TEXT,
    language: DataTypes.TEXT,
    inviteCode: DataTypes.TEXT,
    wrappedDataKey: DataTypes.BLOB,
    // Changes with the team snapshot. It is random, so that no value repeats after a backup restore.
    revision: {type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4},
    logoId: DataTypes.UUID,
    startImageId: DataTypes.UUID,
    primaryColor: DataTypes.TEXT,
    consentTexts: DataTypes.JSONB,
    consentPurposes: {type: DataTypes.JSONB, defaultValue: []},
    isDoubleOptIn: {type: DataTypes.BOOLEAN, defaultValue: false},
    hasChecklist: {type: DataTypes.BOOLEAN, defaultValue: true},
    disabledStages: {type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: []},
    mailFooter: {type: DataTypes.TEXT, defaultValue: ''},
    privacyUrl: {type: DataTypes.TEXT, defaultValue: ''},
    memberFiguresAudience: {type: DataTypes.TEXT, defaultValue: 'everyone'},
    // Null keeps leads without a time limit.
    retentionDays: DataTypes.INTEGER,
    // Null for a team without a CRM.
    crmSettings: DataTypes.JSONB,
    isStorageFull: {type: DataTypes.BOOLEAN, defaultValue: false},
    // When a media file was last found missing.
    mediaMissingAt: DataTypes.DATE,
    // Changes with each `mark-restored`, and is null before the first one.
    restoreId: DataTypes.UUID,
    restoredAt: DataTypes.DATE,
    // Null unless the operator or the upgrade has given the team its own limit.
    dailyMailLimit: DataTypes.INTEGER,
    createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
  },
  {tableName: 'teams'},
);
