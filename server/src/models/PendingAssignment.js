import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/** An assignment of a follow-up that the member's next assignment mail reports. */
export const PendingAssignment = sequelize.define(
  'PendingAssignment',
  {
    memberId: {type: DataTypes.UUID, primaryKey: true},
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    leadId: DataTypes.UUID,
  },
  {tableName: 'pending_assignments'},
);
