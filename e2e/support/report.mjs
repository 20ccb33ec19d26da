import {createInitialOptions} from '@fairjot/domain';
import {randomUUID} from 'node:crypto';

const GUIDE = [
  ['single', 'Visitor type', ['Prospect', 'Customer', 'Partner', 'Press']],
  ['multi', 'Which products?', ['Drives', 'Controls', 'Grippers', 'Service']],
  ['single', 'Is there a project?', ['Approved', 'Planned', 'Just looking']],
  ['single', 'When do you plan to invest?', ['Within 3 months', 'In 3 to 12 months', 'Later']],
  ['single', 'Industry', ['Automotive', 'Food', 'Logistics', 'Other']],
  ['single', 'Role in the purchase', ['Decides', 'Advises', 'Uses']],
  ['single', 'Company size', ['Up to 50', '50 to 500', 'Over 500']],
  ['single', 'Region', ['Germany', 'Europe', 'Overseas']],
  ['single', 'How did you find us?', ['Invitation', 'Website', 'Walked by']],
  ['multi', 'What should we send?', ['Prices', 'Data sheets', 'References']],
  ['text', 'What is the application?', []],
  ['text', 'Who else is in the running?', []],
];
const REQUIRED_QUESTION_COUNT = 4;

/** Gives the team a guide of twelve questions, three criteria and a material. */
export async function setUpReport({admin: {api}, event}) {
  const questions = GUIDE.map(([type, text, labels], index) => ({
    id: randomUUID(),
    text,
    type,
    options: createInitialOptions(labels),
    required: index < REQUIRED_QUESTION_COUNT,
  }));
  const criteria = ['Budget', 'Need', 'Timing'].map(name => ({id: randomUUID(), name, weight: 1}));
  await api.put(`/events/${event.id}/questions`, {questions});
  await api.put('/criteria', {criteria});
  await api.createMaterial({title: 'Book a demo', url: 'https://nordlicht.example/demo'});
  const {materials} = await api.get('/team');
  return {questions, criteria, material: materials[0]};
}
