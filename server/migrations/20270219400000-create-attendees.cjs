module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE attendee_lists (
        event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        revision uuid NOT NULL,
        attendee_count integer NOT NULL,
        imported_at timestamptz NOT NULL
      );
      CREATE INDEX attendee_lists_team_id ON attendee_lists (team_id);

      CREATE TABLE attendees (
        event_id uuid NOT NULL REFERENCES attendee_lists ON DELETE CASCADE,
        id uuid NOT NULL,
        team_id uuid NOT NULL,
        received_at timestamptz NOT NULL,
        address_hash text,
        badge_hash text,
        second_badge_hash text,
        document bytea NOT NULL,
        PRIMARY KEY (event_id, id)
      );
      CREATE INDEX attendees_address_hash ON attendees (address_hash);
      CREATE INDEX attendees_badge_hash ON attendees (badge_hash);
      CREATE INDEX attendees_second_badge_hash ON attendees (second_badge_hash);
      CREATE INDEX attendees_received_at ON attendees (team_id, received_at);
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query('DROP TABLE attendees, attendee_lists');
  },
};
