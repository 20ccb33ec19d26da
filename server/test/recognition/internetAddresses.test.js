import {describe, expect, test} from 'vitest';
import {extractFields} from '../../src/recognition/fields/extractFields.js';
import {repairInternetAddresses} from '../../src/recognition/fields/repairInternetAddresses.js';
import {createLines, extractFromReadings, extractFromText} from './support/textCards.js';

describe('repairInternetAddresses', () => {
  test.each([
    ['alex.probe @ probe.example', 'alex.probe@probe.example'],
    ['alex. probe@probe .example', 'alex.probe@probe.example'],
    ['alex(@probe,example', 'alex@probe.example'],
    ['E-Mail: alex a probe.example', 'E-Mail: alex@probe.example'],
    ['www. probe. example', 'www.probe.example'],
    ['alex@probe.example www.probe.example', 'alex@probe.example www.probe.example'],
    ['Make it a probe', 'Make it a probe'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(repairInternetAddresses(text)).toBe(expected);
  });
});

describe('emails', () => {
  test.each([
    [["alex.o'probe@nordlicht.example"], "alex.o'probe@nordlicht.example"],
    [['alex.o’probe@nordlicht.example'], "alex.o'probe@nordlicht.example"],
    [['alex_ probe@nordlicht.example'], 'alex_probe@nordlicht.example'],
    [['alex.probe@', 'nordlicht.example'], 'alex.probe@nordlicht.example'],
    [['alex.probe', '@nordlicht.example'], 'alex.probe@nordlicht.example'],
    [['alex@nord-', 'licht.example'], 'alex@nord-licht.example'],
    [['infoenordlicht.example'], 'info@nordlicht.example'],
    [['alex.probeegmail.com'], 'alex.probe@gmail.com'],
    [['alexenordlicht.example', 'www.nordlicht.example'], 'alex@nordlicht.example'],
    [['Lea Probe', 'Iprobe@nordlicht.example'], 'lprobe@nordlicht.example'],
    [['Lea Probe', 'Lprobe@nordlicht.example'], 'l.probe@nordlicht.example'],
    [['Kühnle GmbH', 'info@kühnle.example'], 'info@kühnle.example'],
    [['^POXNET OPTIK', 'info@paxnet-optik.example'], 'info@paxnet-optik.example'],
    [['Instagram', '@nordlicht'], ''],
  ])('reads %j as "%s"', (texts, email) => {
    expect(extractFromText(...texts).email).toBe(email);
  });

  test('takes the reading with a dot', () => {
    const readings = [
      'aprobe@nordlicht.example',
      'aprobe@nordlicht.example',
      'a.probe@nordlicht.example',
    ];

    expect(extractFromReadings(readings).fields.email).toBe('a.probe@nordlicht.example');
  });
});

describe('websites', () => {
  test.each([
    ['NORDA.CH', 'https://norda.ch'],
    ['NORDA.AG', ''],
    ['Org.nr 955 501 234', ''],
    ['linkedin.com/in/alex-probe', ''],
    ['lnkd.in/alex', ''],
    ['https://wa.me/alex', ''],
  ])('reads "%s" as "%s"', (text, website) => {
    expect(extractFromText(text).website).toBe(website);
  });
});

describe('cross-checks', () => {
  test('repairs the mailbox from the name', () => {
    expect(extractFromText('Alex Holm', 'alex.h0lrn@probe.example').email).toBe(
      'alex.holm@probe.example',
    );
  });

  test('repairs the domain from the company', () => {
    expect(extractFromText('Nordlicht GmbH', 'info@nord1icht.example').email).toBe(
      'info@nordlicht.example',
    );
  });

  test('keeps a mailbox that spells an umlaut out', () => {
    expect(extractFromText('Alex Prüfer', 'a.pruefer@probe.example').email).toBe(
      'a.pruefer@probe.example',
    );
  });

  test('picks the reading of the name that the email confirms', () => {
    const [name, email] = createLines(['Alex Prohe', 'alex.probe@nordlicht.example']);

    const {fields} = extractFields([{...name, readings: ['Alex Prohe', 'Alex Probe']}, email]);

    expect(fields).toMatchObject({lastName: 'Probe', email: 'alex.probe@nordlicht.example'});
  });

  test('derives no company from a mail provider', () => {
    expect(extractFromText('Alex Probe', 'alex.probe@gmail.example').company).toBe('');
  });
});
