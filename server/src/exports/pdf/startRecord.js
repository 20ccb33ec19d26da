import {writeBanner} from './graphics.js';
import {PageWriter} from './PageWriter.js';

/** Returns the writer of a person's data record, with its banner written. */
export async function startRecord({report, formatter, name}, readMedia) {
  const {team, language} = report;
  const {labels} = formatter;
  const title = `${labels.recordTitle}: ${name}`;
  const footerText = `${formatter.formatCreationTime()} · ${team.name}`;
  const writer = new PageWriter({title, footerText, team, language, labels});
  const banner = {label: labels.recordTitle, title: name, subtitle: team.name, logoId: team.logoId};
  await writeBanner(writer, banner, readMedia);
  writer.continuationTitle = name;
  return writer;
}
