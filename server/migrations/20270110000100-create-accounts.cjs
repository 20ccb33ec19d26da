module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE teams (
        id uuid PRIMARY KEY,
        name text NOT NULL,
        language text NOT NULL CHECK (language IN ('en', 'de')),
        invite_code text NOT NULL UNIQUE,
        wrapped_data_key bytea NOT NULL,
        revision uuid NOT NULL,
        logo_id uuid,
        start_image_id uuid,
        primary_color text NOT NULL,
        consent_text text NOT NULL,
        mail_footer text NOT NULL,
        privacy_url text NOT NULL,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE members (
        id uuid PRIMARY KEY,
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        email text NOT NULL,
        display_name text NOT NULL,
        password_hash text NOT NULL,
        role text NOT NULL CHECK (role IN ('admin', 'member')),
        active boolean NOT NULL,
        joined_at timestamptz NOT NULL
      );
      CREATE INDEX members_team_id ON members (team_id);
      CREATE INDEX members_email ON members (email);
      CREATE UNIQUE INDEX members_active_email ON members (email) WHERE active;

      -- A session outlives its member, so that a refresh can report the deletion.
      CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        member_id uuid REFERENCES members ON DELETE SET NULL,
        refresh_token_hash text NOT NULL UNIQUE,
        previous_refresh_token_hash text UNIQUE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_member_id ON sessions (member_id);
      CREATE INDEX sessions_expires_at ON sessions (expires_at);

      CREATE TABLE password_resets (
        member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
        code_hash text NOT NULL,
        expires_at timestamptz NOT NULL
      );

      -- The columns are defined by rate-limiter-flexible.
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(
      'DROP TABLE rate_limits, password_resets, sessions, members, teams',
    );
  },
};
