// All people and companies are invented.
import {getRelativeDate} from '../stack/createTeam.mjs';
import {CONTACTS} from './contacts.mjs';

const HEADER =
  'Name;Position;Company;Email;Badge code;Customer no.;Account owner;Meeting date;Meeting time;Note';

// [the cells before the meeting, days from today, time, note]. The first badge is the preview camera's.
const EXPECTED_VISITORS = [
  [
    'Dr. Verena Holzapfel;Head of Production;Kessmann Verpackung;v.holzapfel@kessmann.example;4711081542;K-20417;Jonas Weber',
    0,
    '14:30',
    'Plans a second packing line for autumn.',
  ],
  [
    'Ruben Castellanos;Plant Manager;Almendra Foods;ruben@almendra.example;4711081577;K-20952;Aylin Demir',
    0,
    '16:00',
    'Service contract ends in June.',
  ],
  [
    'Birte Ahlers;Purchasing;Marschland Molkerei;b.ahlers@marschland.example;4711081603;K-18830;Mara Lindqvist',
    1,
    '10:00',
    'Brings her technical lead.',
  ],
  [
    'Kenji Watanuki;Automation Engineer;Hoshiba Europe;watanuki@hoshiba.example;4711081648;;Tim Okafor',
    1,
    '13:15',
    '',
  ],
  [
    'Ottilie Prantl;Managing Director;Prantl Holzbau;o.prantl@prantl-holzbau.example;4711081690;K-21108;Sofia Brandt',
    null,
    '',
    'Asked for a cobot demo.',
  ],
  [
    'Gideon Marsh;Operations Director;Fenwick Bottling;g.marsh@fenwick.example;4711081725;;Jonas Weber',
    null,
    '',
    '',
  ],
];

/** These two are leads already. */
function listArrivedVisitors() {
  return [
    [1, '09:30', 'K-17264;Mara Lindqvist'],
    [4, '11:00', 'K-19551;Aylin Demir'],
  ].map(([contactIndex, time, account]) => {
    const {firstName, lastName, title, company, email} = CONTACTS[contactIndex];
    return [`${firstName} ${lastName};${title};${company};${email};;${account}`, 0, time, ''];
  });
}

/** Returns the CSV text of the demo event's visitor list. */
export function createVisitorList() {
  const lines = [...listArrivedVisitors(), ...EXPECTED_VISITORS].map(
    ([cells, dayOffset, time, note]) =>
      [cells, dayOffset === null ? '' : getRelativeDate(dayOffset), time, note].join(';'),
  );
  return [HEADER, ...lines].join('\n');
}
