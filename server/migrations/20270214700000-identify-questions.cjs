// Gives each option an id, and each question one that derives from its wording. The leads follow
// in src/upgrade/upgradeLeads.js.
module.exports = {
  async up({sequelize}) {
    const {upgradeQuestions} = await import('@fairjot/domain');
    await sequelize.transaction(async transaction => {
      const runQuery = (sql, bind) => sequelize.query(sql, {bind, transaction});
      // A run that is killed between its commit and the migration's record must not convert twice.
      const [[{isConverted}]] = await runQuery(
        `SELECT obj_description('questions'::regclass, 'pg_class') IS NOT NULL AS "isConverted"`,
      );
      if (isConverted) {
        return;
      }
      await runQuery("COMMENT ON TABLE questions IS 'Format version 2'");
      const [events] = await runQuery(`
        SELECT event_id, json_agg(questions) AS questions FROM questions GROUP BY event_id
      `);
      await runQuery('DELETE FROM questions');
      for (const {questions} of events) {
        await runQuery(
          'INSERT INTO questions SELECT * FROM json_populate_recordset(NULL::questions, $1)',
          [JSON.stringify(upgradeQuestions(questions))],
        );
      }
    });
  },

  async down() {
    throw new Error('Format version 2 cannot be downgraded; restore the backup');
  },
};
