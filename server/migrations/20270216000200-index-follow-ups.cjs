// Finds the events in which a member has open follow-ups, without decrypting a lead. The upgrade of
// the documents fills the column.
module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE leads ADD COLUMN IF NOT EXISTS pending_assignee_id uuid;
      CREATE INDEX IF NOT EXISTS leads_pending_assignee ON leads (pending_assignee_id, event_id)
      WHERE pending_assignee_id IS NOT NULL;
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query('ALTER TABLE leads DROP COLUMN pending_assignee_id');
  },
};
