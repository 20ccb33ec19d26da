module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      -- A row outlives its lead as a tombstone, so that every device learns of the erasure.
      CREATE TABLE leads (
        id uuid PRIMARY KEY,
        team_id uuid NOT NULL,
        event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
        sequence_number integer NOT NULL,
        version integer NOT NULL,
        updated_at timestamptz NOT NULL,
        deleted_at timestamptz,
        schema_version smallint NOT NULL,
        document bytea NOT NULL,
        applied_operation_ids uuid[] NOT NULL,
        UNIQUE (event_id, sequence_number)
      );
      CREATE INDEX leads_deleted_at ON leads (deleted_at) WHERE deleted_at IS NOT NULL;
      -- Ciphertext does not compress.
      ALTER TABLE leads ALTER COLUMN document SET STORAGE EXTERNAL;

      CREATE TABLE media (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        id uuid NOT NULL,
        lead_id uuid REFERENCES leads ON DELETE CASCADE,
        kind text NOT NULL CHECK (kind IN (
          'card', 'photo', 'voice', 'sketch', 'signature', 'document', 'logo', 'startImage')),
        mime_type text NOT NULL,
        size_bytes integer NOT NULL,
        file_id uuid NOT NULL UNIQUE,
        has_thumbnail boolean NOT NULL,
        retain_until timestamptz,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (team_id, id)
      );
      CREATE INDEX media_lead_id ON media (lead_id);

      CREATE TABLE recognition_requests (
        lead_id uuid PRIMARY KEY REFERENCES leads ON DELETE CASCADE,
        team_id uuid NOT NULL,
        owner_id uuid NOT NULL,
        card_image_id uuid NOT NULL,
        captured_at timestamptz NOT NULL,
        available_at timestamptz NOT NULL,
        attempt_count integer NOT NULL
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query('DROP TABLE recognition_requests, media, leads');
  },
};
