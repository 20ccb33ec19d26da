module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE teams ADD COLUMN restore_id uuid;

      CREATE TABLE lead_baselines (
        lead_id uuid NOT NULL REFERENCES leads ON DELETE CASCADE,
        history_id uuid NOT NULL,
        version integer NOT NULL,
        versions_by_member_id jsonb NOT NULL,
        parts bytea,
        PRIMARY KEY (lead_id, history_id)
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DROP TABLE lead_baselines;
      ALTER TABLE teams DROP COLUMN restore_id;
    `);
  },
};
