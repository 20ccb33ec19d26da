import {DataTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

/** An index of the queued and sending mails, whose records are in the encrypted lead documents. */
export const PendingMail = sequelize.define(
  'PendingMail',
  {
    leadId: {type: DataTypes.UUID, primaryKey: true},
    mailId: {type: DataTypes.UUID, primaryKey: true},
    teamId: DataTypes.UUID,
    status: DataTypes.TEXT,
    attemptCount: DataTypes.INTEGER,
    // No job claims a queued mail before this time.
    availableAt: DataTypes.DATE,
    // Set while a queued mail is over one of its team's limits.
    waitReason: DataTypes.TEXT,
    // If the status has not changed by this time, the mail's worker has died.
    staleAt: DataTypes.DATE,
  },
  {tableName: 'pending_mails'},
);
