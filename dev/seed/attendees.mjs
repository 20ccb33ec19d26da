// All people and companies are invented.
import {getFullName} from '@fairjot/domain';
import {getRelativeDate} from '../stack/createTeam.mjs';
import {CONTACTS} from './contacts.mjs';

const HEADER =
  'Name;Position;Company;Email;Badge code;Customer no.;Account owner;Meeting date;Meeting time;Note';

function formatContact(contact) {
  return [getFullName(contact), contact.title, contact.company, contact.email].join(';');
}

/** Returns the CSV text of the demo event's visitor list. */
export function createVisitorList() {
  const [today, tomorrow] = [0, 1].map(getRelativeDate);
  return [
    HEADER,
    // These two are leads already.
    `${formatContact(CONTACTS[1])};;K-17264;Mara Lindqvist;${today};09:30;`,
    `${formatContact(CONTACTS[4])};;K-19551;Aylin Demir;${today};11:00;`,
    // This badge is the preview camera's.
    `Dr. Verena Holzapfel;Head of Production;Kessmann Verpackung;v.holzapfel@kessmann.example;4711081542;K-20417;Jonas Weber;${today};14:30;Plans a second packing line for autumn.`,
    `Ruben Castellanos;Plant Manager;Almendra Foods;ruben@almendra.example;4711081577;K-20952;Aylin Demir;${today};16:00;Service contract ends in June.`,
    `Birte Ahlers;Purchasing;Marschland Molkerei;b.ahlers@marschland.example;4711081603;K-18830;Mara Lindqvist;${tomorrow};10:00;Brings her technical lead.`,
    `Kenji Watanuki;Automation Engineer;Hoshiba Europe;watanuki@hoshiba.example;4711081648;;Tim Okafor;${tomorrow};13:15;`,
    'Ottilie Prantl;Managing Director;Prantl Holzbau;o.prantl@prantl-holzbau.example;4711081690;K-21108;Sofia Brandt;;;Asked for a cobot demo.',
    'Gideon Marsh;Operations Director;Fenwick Bottling;g.marsh@fenwick.example;4711081725;;Jonas Weber;;;',
  ].join('\n');
}
