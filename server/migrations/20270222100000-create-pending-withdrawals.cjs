module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE pending_withdrawals (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        id uuid NOT NULL,
        address_hash text NOT NULL,
        withdrawals jsonb NOT NULL,
        PRIMARY KEY (team_id, id)
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.dropTable('pending_withdrawals');
  },
};
