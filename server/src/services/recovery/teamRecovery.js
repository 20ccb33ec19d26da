import {Event, MailOptOut, Member, Target} from '../../models/index.js';
import {eraseAttendees} from '../attendees/attendeeRemoval.js';
import {changeTeam} from '../changeTeam.js';
import {insertQuestions} from '../guides.js';
import {assertQuotaAvailable} from '../teamQuotas.js';
import {getLostHistoryId} from './restores.js';

/** Creates an event that the backup lacks, with its guide and targets. An existing one stays. */
export async function recoverEvent(teamId, restoreId, {event, questions, targets}) {
  await getLostHistoryId(teamId, restoreId);
  await changeTeam(teamId, async ({transaction}) => {
    if (await Event.findByPk(event.id, {transaction})) {
      return;
    }
    await assertQuotaAvailable(Event, teamId, transaction);
    await Event.create({...event, teamId}, {transaction});
    await insertQuestions(event.id, questions, transaction);
    const members = await Member.findAll({where: {teamId, active: true}, raw: true, transaction});
    const targetMemberIds = [null, ...members.map(member => member.id)];
    await Target.bulkCreate(
      targets
        .filter(({memberId, goal}) => goal !== null && targetMemberIds.includes(memberId))
        .map(target => ({...target, eventId: event.id})),
      {transaction},
    );
  });
}

/** @param {{hash: string, createdAt: string}[]} optOuts with the hexadecimal hashes of the snapshot */
export async function recoverOptOuts(teamId, restoreId, optOuts) {
  await getLostHistoryId(teamId, restoreId);
  const rows = optOuts.map(({hash, createdAt}) => ({
    teamId,
    addressHash: Buffer.from(hash, 'hex').toString('base64url'),
    createdAt,
  }));
  await changeTeam(teamId, ({transaction}) =>
    MailOptOut.bulkCreate(rows, {ignoreDuplicates: true, transaction}),
  );
}

export async function recoverAttendeeErasure(teamId, restoreId, attendeeErasure) {
  await getLostHistoryId(teamId, restoreId);
  await eraseAttendees(teamId, attendeeErasure);
}
