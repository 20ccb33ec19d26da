module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE pending_mails (
        lead_id uuid NOT NULL REFERENCES leads ON DELETE CASCADE,
        mail_id uuid NOT NULL,
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        status text NOT NULL CHECK (status IN ('queued', 'sending')),
        attempt_count integer NOT NULL,
        stale_at timestamptz NOT NULL,
        PRIMARY KEY (lead_id, mail_id)
      );

      CREATE TABLE mail_opt_outs (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        address_hash text NOT NULL,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (team_id, address_hash)
      );

      CREATE TABLE daily_mail_counts (
        team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
        day date NOT NULL,
        mail_count integer NOT NULL
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(
      'DROP TABLE pending_mails, mail_opt_outs, daily_mail_counts',
    );
  },
};
