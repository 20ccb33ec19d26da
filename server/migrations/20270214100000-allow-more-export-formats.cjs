module.exports = {
  // openapi.yaml and EXPORT_FORMATS list the formats, so a new one needs no migration.
  async up(queryInterface) {
    await queryInterface.sequelize.query(
      'ALTER TABLE exports DROP CONSTRAINT exports_format_check',
    );
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DELETE FROM exports;
      ALTER TABLE exports ADD CONSTRAINT exports_format_check
        CHECK (format IN ('xls', 'csv', 'vcf', 'pdf', 'leadRecord'));
    `);
  },
};
