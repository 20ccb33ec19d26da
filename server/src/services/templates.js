import {MailTemplate} from '../models/index.js';
import {changeTeam, changeTeamRevision} from './changeTeam.js';
import {assertQuotaAvailable} from './teamQuotas.js';

export function saveTemplate({teamId, revision}, id, attributes) {
  return changeTeamRevision({teamId, revision}, async ({transaction}) => {
    const [updatedCount] = await MailTemplate.update(attributes, {
      where: {teamId, id},
      transaction,
    });
    if (updatedCount === 0) {
      await assertQuotaAvailable(MailTemplate, teamId, transaction);
      await MailTemplate.create({...attributes, teamId, id}, {transaction});
    }
  });
}

export function deleteTemplate(teamId, id) {
  return changeTeam(teamId, ({transaction}) =>
    MailTemplate.destroy({where: {teamId, id}, transaction}),
  );
}
