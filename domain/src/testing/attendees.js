import {addToAttendeeCatalog, createAttendeeCatalog} from '../attendees/attendeeCatalog.js';

export function buildCatalog(people) {
  const catalog = createAttendeeCatalog();
  addToAttendeeCatalog(
    catalog,
    people.map((person, index) => ({id: String(index), ...person})),
  );
  return catalog;
}

export const repeatPerson = (count, person) => Array.from({length: count}, () => person);
export const getLastNames = ({attendees}) => attendees.map(({lastName}) => lastName);
