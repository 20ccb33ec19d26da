module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE awaited_companies (
        lead_id uuid NOT NULL REFERENCES leads ON DELETE CASCADE,
        source_id uuid NOT NULL,
        PRIMARY KEY (lead_id, source_id)
      );
      CREATE INDEX awaited_companies_source_id ON awaited_companies (source_id);
    `);
  },

  async down(queryInterface) {
    await queryInterface.dropTable('awaited_companies');
  },
};
