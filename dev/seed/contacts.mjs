// All people and companies are invented. Phone numbers come from ranges reserved for fiction.
import {foldAccents} from '@fairjot/domain';

const NAMES = `
  Katharina Brandl, Tomás Herrera, Annika Sjöberg, Felix Oberhauser, Priya Raman, Lukas Drechsler,
  Élodie Marchand, Marek Zieliński, Hannah Vogt, Emre Yıldırım, Sanne Verhoeven, Matteo Ferrante,
  Greta Lindner, David Okonkwo, Miriam Achterberg, Jan Novotný, Leonie Krüger, Oskar Thalberg,
  Yuki Tanabe, Sebastian Rothe, Carla Benedetti, Henrik Dahl, Nadia Haddad, Paul Wendland,
  Ingrid Solheim, Tobias Maurer, Chiara Lombardi, Niklas Eberle, Fatma Aydın, Robert Ashworth,
  Svenja Möller, Adrien Lacroix, Theresa Gruber, Pavel Horák, Maja Kowalczyk, Florian Seidl,
  Amara Diallo, Christoph Lenz, Elin Forsberg, Martin Huber, Lucía Navarro, Daniel Pfeiffer,
  Johanna Reuter, Viktor Szabó, Clara Westphal, Bram Dijkstra, Isabel Moreno, Moritz Falk,
  Helen Whitcombe, Stefan Jäger, Aiko Morita, Benedikt Sauer, Marta Silveira, Karim Mansour,
  Franziska Ott, Anders Holm, Vera Lukić, Simon Gerlach, Ruth Abernathy, Georg Steiner`;

const COMPANIES = [
  ['Alpenwerk Antriebe GmbH', 'Werkstraße 12', '87437', 'Kempten', 'Germany'],
  ['Vectoria Packaging', 'Calle del Puerto 48', '46023', 'Valencia', 'Spain'],
  ['Norrvik Logistics AB', 'Hamngatan 7', '41106', 'Göteborg', 'Sweden'],
  ['Steyrtal Präzision', 'Industriezeile 31', '4400', 'Steyr', 'Austria'],
  ['Halden Medical Ltd', '22 Foundry Lane', 'LS11 5QP', 'Leeds', 'United Kingdom'],
  ['Elbtal Kunststoffe AG', 'Am Hafen 5', '01067', 'Dresden', 'Germany'],
  ['Lumivert Emballage', '14 rue des Forges', '69007', 'Lyon', 'France'],
  ['Odratech Systems', 'ul. Fabryczna 19', '53-609', 'Wrocław', 'Poland'],
  ['Rheinbogen Pharma', 'Uferweg 80', '55116', 'Mainz', 'Germany'],
  ['Kessler & Thun KG', 'Gießereistraße 3', '70565', 'Stuttgart', 'Germany'],
  ['Maasland Foods BV', 'Havenkade 102', '5928', 'Venlo', 'Netherlands'],
  ['Ferrovalle Meccanica', 'Via Industria 9', '25125', 'Brescia', 'Italy'],
  ['Weserlicht Optik', 'Speicherhof 4', '28217', 'Bremen', 'Germany'],
  ['Brightmoor Dairy', '5 Mill Road', 'BS2 0XJ', 'Bristol', 'United Kingdom'],
  ['Aarewerk Sensorik AG', 'Kanalweg 27', '4600', 'Olten', 'Switzerland'],
  ['Moravka Tools', 'Tovární 16', '61400', 'Brno', 'Czechia'],
  ['Isarfeld Elektronik', 'Lindenallee 58', '84034', 'Landshut', 'Germany'],
];

const TITLES = [
  'Head of Production',
  'Plant Manager',
  'Director of Operations',
  'Managing Director',
  'Automation Engineer',
  'Head of Purchasing',
  'Project Manager',
];

const GERMAN_SPEAKING_COUNTRIES = ['Germany', 'Austria', 'Switzerland'];
// As at a real stand, only some leads have been given a salutation.
const FORMS_OF_ADDRESS = {
  Brandl: {salutation: 'ms'},
  Herrera: {salutation: 'mr'},
  Drechsler: {salutation: 'mr'},
  Lindner: {salutation: 'ms', academicTitle: 'Dr.'},
  Rothe: {salutation: 'mr', academicTitle: 'Prof. Dr.'},
  Whitcombe: {salutation: 'ms', academicTitle: 'Dr.'},
};

function convertToAscii(text) {
  return foldAccents(text).replace(/[^a-z]/g, '');
}

function createContact(name, index) {
  const [firstName, lastName] = name.trim().split(' ');
  const [company, street, postcode, city, country] = COMPANIES[index % COMPANIES.length];
  const domain = `${convertToAscii(company.split(' ')[0])}.example`;
  return {
    firstName,
    lastName,
    title: TITLES[index % TITLES.length],
    company,
    email: `${convertToAscii(firstName)}.${convertToAscii(lastName)}@${domain}`,
    phone: `+49 30 23125 ${100 + index * 7}`,
    mobile: index % 3 === 0 ? `+49 171 39200 ${10 + index}` : '',
    website: `https://${domain}`,
    street,
    postcode,
    city,
    country,
  };
}

/** 60 contacts with all 12 fields of a lead. */
export const CONTACTS = NAMES.split(',').map(createContact);

export function getGreetingFields({lastName, country}) {
  const language = GERMAN_SPEAKING_COUNTRIES.includes(country) ? 'de' : 'en';
  return {language, ...FORMS_OF_ADDRESS[lastName]};
}
