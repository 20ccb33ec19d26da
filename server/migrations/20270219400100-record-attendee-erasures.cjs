module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE attendee_erasures (
        event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        attendee_ids uuid[] NOT NULL,
        received_until timestamptz
      );
      CREATE INDEX attendee_erasures_team_id ON attendee_erasures (team_id);

      ALTER TABLE exports ADD COLUMN attendee_ids uuid[] NOT NULL DEFAULT '{}';
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE exports DROP COLUMN attendee_ids;
      DROP TABLE attendee_erasures;
    `);
  },
};
