module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(
      `ALTER TABLE teams ADD has_checklist boolean NOT NULL DEFAULT true`,
    );
  },

  async down(queryInterface) {
    await queryInterface.removeColumn('teams', 'has_checklist');
  },
};
