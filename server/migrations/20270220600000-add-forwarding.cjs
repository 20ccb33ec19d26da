module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE recipients (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        id uuid NOT NULL,
        name text NOT NULL,
        email text NOT NULL,
        status text NOT NULL
          CHECK (status IN ('invited', 'undeliverable', 'confirmed', 'unsubscribed', 'paused')),
        created_at timestamptz NOT NULL,
        PRIMARY KEY (team_id, id),
        UNIQUE (team_id, email)
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query('DROP TABLE recipients');
  },
};
