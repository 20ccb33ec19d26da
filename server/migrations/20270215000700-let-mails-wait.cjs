const PREVIOUS_DEFAULT_DAILY_MAIL_LIMIT = 5000;

module.exports = {
  async up(queryInterface) {
    // Existing teams keep the limit that has applied to them.
    const dailyMailLimit = process.env.DAILY_MAIL_LIMIT || PREVIOUS_DEFAULT_DAILY_MAIL_LIMIT;
    await queryInterface.sequelize.query(
      `ALTER TABLE teams ADD COLUMN daily_mail_limit integer;
       UPDATE teams SET daily_mail_limit = :dailyMailLimit;

       ALTER TABLE daily_mail_counts ADD COLUMN total_mail_count integer NOT NULL DEFAULT 0;
       ALTER TABLE pending_mails ADD COLUMN wait_reason text;`,
      {replacements: {dailyMailLimit}},
    );
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE pending_mails DROP COLUMN wait_reason;
      ALTER TABLE daily_mail_counts DROP COLUMN total_mail_count;
      ALTER TABLE teams DROP COLUMN daily_mail_limit;
    `);
  },
};
