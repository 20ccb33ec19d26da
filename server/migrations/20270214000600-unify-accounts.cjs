// The members with one email address become one account, with one password and one member per team.
module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE members
        ADD COLUMN previous_ids uuid[] NOT NULL DEFAULT '{}',
        ADD COLUMN previous_names text[] NOT NULL DEFAULT '{}';

      ALTER TABLE sessions
        ADD COLUMN end_reason text CHECK (end_reason IN ('MEMBER_REMOVED', 'ACCOUNT_DELETED'));
      UPDATE sessions SET end_reason = 'MEMBER_REMOVED'
      WHERE NOT EXISTS (SELECT FROM members WHERE members.id = sessions.member_id AND active);

      -- The password that signs in stays: the active member's, or else the most recent one's.
      UPDATE members SET password_hash = (
        SELECT password_hash FROM members AS account WHERE account.email = members.email
        ORDER BY active DESC, joined_at DESC, id LIMIT 1
      );

      WITH duplicates AS (
        SELECT array_agg(id ORDER BY active DESC, joined_at DESC, id) AS ids,
               array_agg(display_name ORDER BY active DESC, joined_at DESC, id) AS names
        FROM members GROUP BY team_id, email HAVING count(*) > 1
      )
      UPDATE members SET previous_ids = ids[2:], previous_names = names[2:]
      FROM duplicates WHERE members.id = ids[1];
      DELETE FROM members WHERE id IN (SELECT unnest(previous_ids) FROM members);

      DROP INDEX members_email;
      CREATE UNIQUE INDEX members_email_team_id ON members (email, team_id);

      -- Devices cache the team snapshot by revision, and it held removed members' addresses.
      UPDATE teams SET revision = gen_random_uuid();
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DROP INDEX members_email_team_id;
      CREATE INDEX members_email ON members (email);
      ALTER TABLE sessions DROP COLUMN end_reason;
      ALTER TABLE members DROP COLUMN previous_ids, DROP COLUMN previous_names;
    `);
  },
};
