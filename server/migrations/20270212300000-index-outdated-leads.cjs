// Finds the documents that the migrate command has yet to upgrade. It is empty afterwards.
module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE INDEX IF NOT EXISTS leads_outdated ON leads (event_id, sequence_number)
      WHERE schema_version = 1
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query('DROP INDEX leads_outdated');
  },
};
