module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE teams
        ADD COLUMN IF NOT EXISTS member_figures_audience text NOT NULL DEFAULT 'everyone';
      ALTER TABLE events
        ADD COLUMN IF NOT EXISTS cost integer,
        ADD COLUMN IF NOT EXISTS currency text NOT NULL DEFAULT 'EUR';
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE teams DROP COLUMN member_figures_audience;
      ALTER TABLE events DROP COLUMN cost, DROP COLUMN currency;
    `);
  },
};
