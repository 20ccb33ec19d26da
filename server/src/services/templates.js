import {MailTemplate} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {assertQuotaAvailable} from './teamQuotas.js';

export function saveTemplate(teamId, id, attributes) {
  return changeTeam(teamId, async ({transaction}) => {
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
