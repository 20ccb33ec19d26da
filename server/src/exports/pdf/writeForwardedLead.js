import {listAttachments, listCardPhotos} from '@fairjot/domain';
import {createFormatter} from '../createFormatter.js';
import {listCaptureRows, listContactRows} from '../forwardedRows.js';
import {listCountedAnswers} from '../leadRecords.js';
import {writeBanner} from './graphics.js';
import {writeAnswers, writeFollowUp, writeNotes, writeRatings, writeRows} from './leadSections.js';
import {PageWriter} from './PageWriter.js';
import {writeImages} from './writeImages.js';

const IMAGE_LAYOUT = {columnCount: 2, maxHeight: 220};
// The reader waits for the response.
const MAX_IMAGES_PER_KIND = 20;

function listPhotosWithoutCards(lead) {
  const cardPhotoIds = listCardPhotos(lead).map(({id}) => id);
  return listAttachments(lead, 'photo').filter(({id}) => !cardPhotoIds.includes(id));
}

/**
 * Writes the report's only lead for a colleague without an account. It leaves out signatures, the
 * mail history and card photos: the photo of a badge shows its code.
 */
export async function* writeForwardedLead(report, {readMedia}) {
  const {team, event, language} = report;
  const [lead] = report.leads;
  const formatter = createFormatter(report);
  const {labels} = formatter;
  const name = formatter.getLeadName(lead);
  const footerText = `${formatter.formatCreationTime()} · ${team.name}`;
  const writer = new PageWriter({title: name, footerText, team, language, labels});
  const label = `${labels.conversationReport} · ${team.name}`;

  await writeBanner(
    writer,
    {label, title: name, subtitle: event.name, logoId: team.logoId},
    readMedia,
  );
  writer.continuationTitle = name;
  yield* writeRows(writer, labels.contact, listContactRows(lead, formatter));
  yield* writeRows(writer, labels.conversation, listCaptureRows(lead, report, formatter));
  yield* writeRows(writer, labels.consent, formatter.listPurposeRows(lead));
  yield* writeFollowUp(writer, lead, formatter);
  writeRatings(writer, lead, report);
  yield* writeAnswers(writer, listCountedAnswers(lead, report.questions), formatter);
  yield* writeNotes(writer, lead, formatter);
  for (const [title, images] of [
    [labels.photos, listPhotosWithoutCards(lead)],
    [labels.sketches, listAttachments(lead, 'sketch')],
  ]) {
    const attachments = images.slice(0, MAX_IMAGES_PER_KIND);
    const isComplete = attachments.length === images.length;
    const heading = isComplete ? title : labels.partOf(title, attachments.length, images.length);
    yield* writeImages(writer, {heading, attachments, layout: IMAGE_LAYOUT}, formatter, readMedia);
  }
  yield* writer.finish();
}
