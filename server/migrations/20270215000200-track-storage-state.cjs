module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE teams
        ADD is_storage_full boolean NOT NULL DEFAULT false,
        ADD media_missing_at timestamptz;
      ALTER TABLE media ADD is_missing boolean NOT NULL DEFAULT false;
      CREATE INDEX media_missing ON media (team_id, id) WHERE is_missing;
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE media DROP is_missing;
      ALTER TABLE teams DROP is_storage_full, DROP media_missing_at;
    `);
  },
};
