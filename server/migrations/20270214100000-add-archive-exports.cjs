function replaceFormatCheck(formats) {
  return `ALTER TABLE exports DROP CONSTRAINT exports_format_check,
          ADD CONSTRAINT exports_format_check CHECK (format IN (${formats}))`;
}

module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(
      replaceFormatCheck("'xls', 'csv', 'vcf', 'pdf', 'zip', 'leadRecord', 'contactArchive'"),
    );
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DELETE FROM exports WHERE format IN ('zip', 'contactArchive');
      ${replaceFormatCheck("'xls', 'csv', 'vcf', 'pdf', 'leadRecord'")}
    `);
  },
};
