module.exports = {
  async up({sequelize}) {
    const sql = `
      -- member_id and device_id are null for the ids that format version 1 recorded.
      CREATE TABLE applied_operations (
        id uuid PRIMARY KEY,
        lead_id uuid NOT NULL REFERENCES leads ON DELETE CASCADE,
        member_id uuid,
        device_id text,
        sequence_number bigint GENERATED ALWAYS AS IDENTITY
      );
      INSERT INTO applied_operations (id, lead_id)
        SELECT unnest(applied_operation_ids), id FROM leads ON CONFLICT DO NOTHING;
      CREATE INDEX applied_operations_lead_id ON applied_operations (lead_id);
      CREATE INDEX applied_operations_device
        ON applied_operations (member_id, device_id, sequence_number);

      ALTER TABLE leads DROP COLUMN applied_operation_ids;
    `;
    // The duration grows with the leads. Without a transaction, PostgreSQL would commit the
    // statements of an interrupted command, which has not recorded the migration.
    await sequelize.transaction(transaction => sequelize.query(sql, {transaction}));
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE leads ADD COLUMN applied_operation_ids uuid[] NOT NULL DEFAULT '{}';
      UPDATE leads
        SET applied_operation_ids = ARRAY(SELECT id FROM applied_operations WHERE lead_id = leads.id);
      DROP TABLE applied_operations;
    `);
  },
};
