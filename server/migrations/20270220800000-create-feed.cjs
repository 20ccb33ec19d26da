module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE api_tokens (
        id uuid PRIMARY KEY,
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        name text NOT NULL,
        secret_hash text NOT NULL UNIQUE,
        created_at timestamptz NOT NULL,
        last_used_at timestamptz
      );
      CREATE INDEX api_tokens_team_id ON api_tokens (team_id);

      CREATE TABLE feeds (
        team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
        epoch uuid NOT NULL DEFAULT gen_random_uuid(),
        sequence_number bigint NOT NULL DEFAULT 0
      );

      ALTER TABLE leads ADD COLUMN feed_number bigint, ADD COLUMN feed_address_hashes text[];
      CREATE INDEX leads_feed_number ON leads (team_id, feed_number) WHERE feed_number IS NOT NULL;
      CREATE INDEX leads_feed_pending ON leads (team_id, updated_at) WHERE feed_number IS NULL;
      CREATE INDEX leads_feed_address_hashes ON leads USING gin (feed_address_hashes)
        WHERE feed_address_hashes IS NOT NULL;

      ALTER TABLE mail_opt_outs ADD COLUMN is_in_feed boolean NOT NULL DEFAULT false;
      CREATE INDEX mail_opt_outs_feed_pending ON mail_opt_outs (team_id) WHERE NOT is_in_feed;
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE mail_opt_outs DROP COLUMN is_in_feed;
      ALTER TABLE leads DROP COLUMN feed_number, DROP COLUMN feed_address_hashes;
      DROP TABLE feeds, api_tokens;
    `);
  },
};
