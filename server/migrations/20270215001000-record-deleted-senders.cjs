module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE deleted_senders (
        team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
        member_id uuid NOT NULL,
        PRIMARY KEY (team_id, member_id)
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.dropTable('deleted_senders');
  },
};
