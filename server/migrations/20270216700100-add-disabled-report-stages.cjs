module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(
      `ALTER TABLE teams ADD disabled_stages text[] NOT NULL DEFAULT '{}'`,
    );
  },

  async down(queryInterface) {
    await queryInterface.removeColumn('teams', 'disabled_stages');
  },
};
