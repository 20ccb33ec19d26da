module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE teams RENAME consent_text TO consent_texts;
      ALTER TABLE teams
        ALTER consent_texts TYPE jsonb
          USING '{"de": "", "en": ""}'::jsonb || jsonb_build_object(language, consent_texts),
        ADD consent_purposes jsonb NOT NULL DEFAULT '[]',
        ADD is_double_opt_in boolean NOT NULL DEFAULT false;
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      ALTER TABLE teams
        ALTER consent_texts TYPE text USING consent_texts ->> language,
        DROP consent_purposes,
        DROP is_double_opt_in;
      ALTER TABLE teams RENAME consent_texts TO consent_text;
    `);
  },
};
