module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(
      `ALTER TABLE teams ADD checklist_mode text NOT NULL DEFAULT 'automatic'`,
    );
  },

  async down(queryInterface) {
    await queryInterface.removeColumn('teams', 'checklist_mode');
  },
};
