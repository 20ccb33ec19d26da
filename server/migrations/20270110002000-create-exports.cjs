module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE exports (
        id uuid PRIMARY KEY,
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
        format text NOT NULL CHECK (format IN ('xls', 'csv', 'vcf', 'pdf', 'leadRecord')),
        filter text NOT NULL CHECK (filter IN ('all', 'favorites', 'minScore')),
        min_score integer,
        language text NOT NULL,
        file_name text NOT NULL,
        status text NOT NULL CHECK (status IN ('queued', 'running', 'done', 'failed')),
        error_code text,
        progress real NOT NULL,
        lead_ids uuid[] NOT NULL,
        lead_count integer,
        size_bytes bigint,
        created_at timestamptz NOT NULL,
        heartbeat_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX exports_team_id ON exports (team_id);
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query('DROP TABLE exports');
  },
};
