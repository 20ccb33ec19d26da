import {createFormatter, formatLeadLabel, joinNonEmpty} from '../../exports/createFormatter.js';
import {listCaptureRows, listContactRows} from '../../exports/forwardedRows.js';
import {listAnswerRows, listCountedAnswers} from '../../exports/leadRecords.js';
import {writeVCards} from '../../exports/writeVCards.js';
import {FORWARDING_TEXTS} from '../../mail/forwardingTexts.js';
import {Team} from '../../models/index.js';
import {createSenderHeaders, findReplyRecipient} from '../mail/composeMessage.js';
import {createBrandedMessage} from '../mail/createBrandedMessage.js';
import {createFileName, loadForwardReport} from './forwardedLeads.js';
import {createForwardedLeadLink, createUnsubscriptionLink} from './forwardingLinks.js';

function listSummaryTables(report) {
  const [lead] = report.leads;
  const formatter = createFormatter(report);
  const {labels} = formatter;
  const answers = listCountedAnswers(lead, report.questions);
  return [
    {heading: labels.contact, rows: listContactRows(lead, formatter)},
    {heading: labels.conversation, rows: listCaptureRows(lead, report, formatter)},
    {heading: labels.consent, rows: formatter.listPurposeRows(lead)},
    {heading: labels.followUp, rows: formatter.listFollowUpFields(lead)},
    {heading: labels.answers, rows: listAnswerRows(answers, formatter)},
  ];
}

function createVCardAttachment(report) {
  return {
    filename: createFileName(report.leads[0], 'vcf'),
    contentType: 'text/vcard; charset=utf-8',
    // Base64 keeps the CRLF line ends.
    content: Buffer.from([...writeVCards(report, {onProgress() {}})].join('')),
  };
}

/** Returns the nodemailer message for one of `lead.forwards`. */
export async function composeForward(teamId, lead, forward) {
  const team = await Team.findByPk(teamId, {rejectOnEmpty: true});
  const texts = FORWARDING_TEXTS[team.language];
  const report = await loadForwardReport(teamId, lead, team.language);
  const sender = report.members.find(({id}) => id === forward.sentBy);
  const introduction = texts.introduction(sender?.displayName, report.event.name);
  const url = await createForwardedLeadLink({teamId, leadId: lead.id, mailId: forward.id});
  const message = await createBrandedMessage(team, forward.toEmail, {
    subject: texts.subject(formatLeadLabel(lead) || report.event.name),
    body: joinNonEmpty([introduction, forward.message], '\n\n'),
    tables: listSummaryTables(report),
    links: [{title: texts.linkTitle, detail: texts.linkDetail, url}],
    notice: texts.notice,
    optOutUrl: await createUnsubscriptionLink(teamId, forward.toEmail),
    optOutLabel: texts.unsubscribe,
  });
  return {
    ...message,
    ...createSenderHeaders(team, forward, await findReplyRecipient(teamId, forward.sentBy)),
    attachments: [...message.attachments, createVCardAttachment(report)],
  };
}
