module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE team_turns (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        queue_name text NOT NULL,
        turn_count bigint NOT NULL,
        served_at timestamptz NOT NULL,
        PRIMARY KEY (team_id, queue_name)
      );

      ALTER TABLE pending_mails ADD available_at timestamptz NOT NULL DEFAULT now();
      -- stale_at of a queued mail is 3 minutes after its next attempt is due.
      UPDATE pending_mails SET available_at = stale_at - interval '3 minutes'
      WHERE attempt_count > 0;
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE pending_mails DROP available_at;
      DROP TABLE team_turns;
    `);
  },
};
