// Devices choose the ids. A primary key that includes the parent keeps one team's id from
// colliding with, or overwriting, another team's row.
module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE events (
        id uuid PRIMARY KEY,
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        name text NOT NULL,
        start_date date NOT NULL,
        end_date date NOT NULL CHECK (end_date >= start_date),
        time_zone text NOT NULL,
        archived boolean NOT NULL,
        sequence_number integer NOT NULL DEFAULT 0,
        epoch uuid NOT NULL DEFAULT gen_random_uuid()
      );
      CREATE INDEX events_team_id ON events (team_id);

      CREATE TABLE questions (
        event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
        id uuid NOT NULL,
        "order" integer NOT NULL,
        text text NOT NULL,
        type text NOT NULL CHECK (type IN ('single', 'multi', 'text', 'yesno', 'scale')),
        options jsonb NOT NULL,
        required boolean NOT NULL,
        condition jsonb,
        PRIMARY KEY (event_id, id)
      );

      CREATE TABLE targets (
        id uuid PRIMARY KEY,
        event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
        member_id uuid REFERENCES members ON DELETE CASCADE,
        metric text NOT NULL CHECK (metric IN ('leads', 'favorites', 'mailsSent')),
        goal integer NOT NULL CHECK (goal > 0),
        UNIQUE (event_id, member_id, metric)
      );
      CREATE UNIQUE INDEX targets_team_target ON targets (event_id, metric) WHERE member_id IS NULL;
      CREATE INDEX targets_member_id ON targets (member_id);

      CREATE TABLE criteria (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        id uuid NOT NULL,
        "order" integer NOT NULL,
        name text NOT NULL,
        weight integer NOT NULL CHECK (weight > 0),
        PRIMARY KEY (team_id, id)
      );

      CREATE TABLE materials (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        id uuid NOT NULL,
        kind text NOT NULL CHECK (kind IN ('document', 'link')),
        title text NOT NULL,
        url text,
        media_id uuid,
        size_bytes integer,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (team_id, id)
      );

      CREATE TABLE mail_templates (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        id uuid NOT NULL,
        name text NOT NULL,
        subject text NOT NULL,
        body text NOT NULL,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (team_id, id)
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(
      'DROP TABLE mail_templates, materials, criteria, targets, questions, events',
    );
  },
};
