import {describeRetentionPeriod} from '@fairjot/domain';
import {config} from '../../config/index.js';

const TEXTS = {
  en: {
    locale: 'en-GB',
    subject: day => `Fairjot starts erasing old data on ${day}`,
    days: count => `${count} days`,
    years: count => (count === 1 ? '1 year' : `${count} years`),
    introduction: (teamName, period) =>
      `Your team “${teamName}” has set a retention period of ${period} in Fairjot. The period has ended, or ends soon, for the following data:`,
    countLabels: {leadCount: 'Leads', attendeeCount: 'People on visitor lists'},
    schedule: (firstDay, lastDay) =>
      `Erasure starts on ${firstDay}. Each record is erased once its own period has ended, the last one by ${lastDay}. A lead is erased with its notes, files and signatures, on the server and on all phones. This cannot be undone.`,
    advice:
      'To keep the data, export it, or change the period under Settings › Team admin › Retention.',
  },
  de: {
    locale: 'de-DE',
    subject: day => `Fairjot löscht ab dem ${day} alte Daten`,
    days: count => `${count} Tagen`,
    years: count => (count === 1 ? '1 Jahr' : `${count} Jahren`),
    introduction: (teamName, period) =>
      `Ihr Team „${teamName}“ hat in Fairjot eine Aufbewahrungsfrist von ${period} festgelegt. Für diese Daten ist die Frist abgelaufen oder läuft bald ab:`,
    countLabels: {leadCount: 'Leads', attendeeCount: 'Personen auf Besucherlisten'},
    schedule: (firstDay, lastDay) =>
      `Das endgültige Löschen beginnt am ${firstDay}. Jeder Eintrag wird gelöscht, sobald seine eigene Frist abgelaufen ist, der letzte bis zum ${lastDay}. Ein Lead wird mit Notizen, Dateien und Unterschriften gelöscht, auf dem Server und auf allen Telefonen. Das lässt sich nicht rückgängig machen.`,
    advice:
      'Wenn Sie die Daten behalten möchten, exportieren Sie sie, oder ändern Sie die Frist unter Einstellungen › Teamverwaltung › Aufbewahrung.',
  },
};

/** Returns a nodemailer message. It holds counts, and nothing about a visitor. */
export function composeNoticeMail({team, addresses, counts, firstErasureTime, lastErasureTime}) {
  const texts = TEXTS[team.language];
  const dayFormat = new Intl.DateTimeFormat(texts.locale, {dateStyle: 'long', timeZone: 'UTC'});
  const {unit, count} = describeRetentionPeriod(team.retentionDays);
  const countLines = Object.entries(counts)
    .filter(([, recordCount]) => recordCount > 0)
    .map(([name, value]) => `${texts.countLabels[name]}: ${value.toLocaleString(texts.locale)}`);
  const paragraphs = [
    texts.introduction(team.name, texts[unit](count)),
    countLines.join('\n'),
    texts.schedule(dayFormat.format(firstErasureTime), dayFormat.format(lastErasureTime)),
    texts.advice,
  ];
  return {
    from: {name: 'Fairjot', address: config.mailFrom},
    to: addresses.map(address => ({address})),
    subject: texts.subject(dayFormat.format(firstErasureTime)),
    text: `${paragraphs.join('\n\n')}\n`,
  };
}
