module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE members
        ADD COLUMN is_assignment_mail_enabled boolean NOT NULL DEFAULT true,
        ADD COLUMN is_morning_mail_enabled boolean NOT NULL DEFAULT true,
        ADD COLUMN morning_mail_date date;

      CREATE TABLE pending_assignments (
        member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
        id uuid NOT NULL,
        lead_id uuid NOT NULL REFERENCES leads ON DELETE CASCADE,
        PRIMARY KEY (member_id, id)
      );
      CREATE INDEX pending_assignments_lead ON pending_assignments (lead_id);
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DROP TABLE pending_assignments;
      ALTER TABLE members
        DROP COLUMN is_assignment_mail_enabled,
        DROP COLUMN is_morning_mail_enabled,
        DROP COLUMN morning_mail_date;
    `);
  },
};
