module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE members ADD COLUMN is_email_confirmed boolean NOT NULL DEFAULT false;

      CREATE TABLE email_confirmations (
        member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
        email text NOT NULL,
        code_hash text,
        expires_at timestamptz NOT NULL
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DROP TABLE email_confirmations;
      ALTER TABLE members DROP COLUMN is_email_confirmed;
    `);
  },
};
