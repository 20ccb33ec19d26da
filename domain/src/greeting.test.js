import {createGreeting} from './greeting.js';

test.each([
  ['ms', 'Dr.', 'Jana', 'Köhler', 'Sehr geehrte Frau Dr. Köhler', 'Dear Dr. Köhler'],
  ['ms', '', 'Jana', 'Köhler', 'Sehr geehrte Frau Köhler', 'Dear Ms. Köhler'],
  ['mr', '', '', 'von Berg', 'Sehr geehrter Herr von Berg', 'Dear Mr. von Berg'],
  ['mr', 'Prof. Dr.', 'Jan', 'Berg', 'Sehr geehrter Herr Prof. Dr. Berg', 'Dear Prof. Berg'],
  ['mr', 'Dr.-Ing.', 'Jan', 'Berg', 'Sehr geehrter Herr Dr.-Ing. Berg', 'Dear Dr. Berg'],
  ['mr', 'Mag.', 'Jan', 'Berg', 'Sehr geehrter Herr Mag. Berg', 'Dear Mr. Berg'],
  ['', '', 'Jana', 'Köhler', 'Guten Tag Jana Köhler', 'Dear Jana Köhler'],
  ['', 'Dr.', 'Jana', 'Köhler', 'Guten Tag Dr. Jana Köhler', 'Dear Dr. Köhler'],
  ['', 'Dr.', '', 'Köhler', 'Guten Tag Dr. Köhler', 'Dear Dr. Köhler'],
  ['', '', '', 'Köhler', 'Guten Tag', 'Hello'],
  ['ms', 'Dr.', 'Jana', '', 'Guten Tag', 'Hello'],
])('greets %j %j %j %j', (salutation, academicTitle, firstName, lastName, german, english) => {
  const contact = {salutation, academicTitle, firstName, lastName};
  expect([createGreeting(contact, 'de'), createGreeting(contact, 'en')]).toEqual([german, english]);
});
