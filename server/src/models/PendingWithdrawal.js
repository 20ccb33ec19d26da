import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/** An address whose leads may lack one of `withdrawals`, or one of each other's. */
export const PendingWithdrawal = sequelize.define(
  'PendingWithdrawal',
  {
    teamId: {type: DataTypes.UUID, primaryKey: true},
    id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
    addressHash: DataTypes.TEXT,
    withdrawals: DataTypes.JSONB,
  },
  {tableName: 'pending_withdrawals'},
);
