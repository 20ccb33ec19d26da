import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

export const Member = sequelize.define(
  'Member',
  {
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    teamId: DataTypes.UUID,
    email: DataTypes.TEXT,
    isEmailConfirmed: {type: DataTypes.BOOLEAN, defaultValue: false},
    displayName: DataTypes.TEXT,
    position: {type: DataTypes.TEXT, defaultValue: ''},
    phone: {type: DataTypes.TEXT, defaultValue: ''},
    previousNames: {type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: []},
    // The duplicate members that the upgrade to format version 2 merged into this one.
    previousIds: {type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: []},
    isAssignmentMailEnabled: {type: DataTypes.BOOLEAN, defaultValue: true},
    isMorningMailEnabled: {type: DataTypes.BOOLEAN, defaultValue: true},
    // The last day on which the member's follow-ups were checked for the morning mail.
    morningMailDate: DataTypes.DATEONLY,
    passwordHash: DataTypes.TEXT,
    role: DataTypes.TEXT,
    // False after an admin removed the member. Deleting an account deletes the row.
    active: {type: DataTypes.BOOLEAN, defaultValue: true},
    joinedAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
  },
  {tableName: 'members'},
);
