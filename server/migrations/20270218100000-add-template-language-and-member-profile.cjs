module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE mail_templates
        ADD language text,
        ADD material_ids uuid[] NOT NULL DEFAULT '{}';
      UPDATE mail_templates SET language = teams.language FROM teams WHERE teams.id = team_id;
      ALTER TABLE mail_templates ALTER language SET NOT NULL;
      ALTER TABLE members
        ADD position text NOT NULL DEFAULT '',
        ADD phone text NOT NULL DEFAULT '';
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE mail_templates DROP language, DROP material_ids;
      ALTER TABLE members DROP position, DROP phone;
    `);
  },
};
