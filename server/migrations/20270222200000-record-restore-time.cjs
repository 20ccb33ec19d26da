module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query('ALTER TABLE teams ADD COLUMN restored_at timestamptz');
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query('ALTER TABLE teams DROP COLUMN restored_at');
  },
};
