import {MailTemplate, Material} from '../models/index.js';
import {changeTeam, changeTeamRevision} from './changeTeam.js';
import {assertQuotaAvailable} from './teamQuotas.js';

export function saveTemplate({teamId, revision}, id, template) {
  return changeTeamRevision({teamId, revision}, async ({team, transaction}) => {
    const materials = await Material.findAll({
      where: {teamId, id: template.materialIds},
      order: ['createdAt', 'id'],
      transaction,
    });
    const attributes = {
      ...template,
      language: template.language ?? team.language,
      materialIds: materials.map(material => material.id),
    };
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
