module.exports = {
  // The upgrade of the lead documents fills the table, since only it can read the addresses.
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE lead_addresses (
        lead_id uuid PRIMARY KEY REFERENCES leads ON DELETE CASCADE,
        address_hash text NOT NULL
      );
      CREATE INDEX lead_addresses_address_hash ON lead_addresses (address_hash);
    `);
  },

  async down(queryInterface) {
    await queryInterface.dropTable('lead_addresses');
  },
};
