module.exports = {
  // Format version 1 stored no time of receipt. The last write is the server's own time and is never
  // earlier, whereas a lead's createdAt comes from a device's clock.
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE teams ADD COLUMN retention_days integer;

      ALTER TABLE leads ADD COLUMN received_at timestamptz;
      UPDATE leads SET received_at = updated_at;
      CREATE INDEX leads_received_at ON leads (team_id, received_at) WHERE received_at IS NOT NULL;

      CREATE TABLE retention_notices (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        received_until timestamptz NOT NULL,
        sent_at timestamptz NOT NULL,
        PRIMARY KEY (team_id, received_until)
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DROP TABLE retention_notices;
      ALTER TABLE leads DROP COLUMN received_at;
      ALTER TABLE teams DROP COLUMN retention_days;
    `);
  },
};
