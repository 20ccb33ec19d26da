module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE teams ADD COLUMN crm_settings jsonb;

      ALTER TABLE exports
        ADD COLUMN member_id uuid REFERENCES members ON DELETE SET NULL,
        ADD COLUMN delivery text NOT NULL DEFAULT 'download',
        ADD COLUMN link_hash text UNIQUE;

      CREATE TABLE crm_exports (
        id uuid PRIMARY KEY,
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
        member_id uuid REFERENCES members ON DELETE SET NULL,
        preset text NOT NULL,
        scope text NOT NULL,
        repeated_export_id uuid REFERENCES crm_exports,
        is_downloaded boolean NOT NULL,
        created_at timestamptz NOT NULL,
        pending_since timestamptz,
        delivered_at timestamptz
      );
      CREATE INDEX crm_exports_event_id ON crm_exports (event_id);

      CREATE TABLE crm_export_leads (
        crm_export_id uuid NOT NULL REFERENCES crm_exports ON DELETE CASCADE,
        lead_id uuid NOT NULL,
        version integer NOT NULL,
        is_opted_out boolean NOT NULL,
        PRIMARY KEY (crm_export_id, lead_id)
      );
      CREATE INDEX crm_export_leads_lead_id ON crm_export_leads (lead_id);
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DROP TABLE crm_export_leads, crm_exports;
      ALTER TABLE exports DROP COLUMN member_id, DROP COLUMN delivery, DROP COLUMN link_hash;
      ALTER TABLE teams DROP COLUMN crm_settings;
    `);
  },
};
