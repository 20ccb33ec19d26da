import {screen} from '@testing-library/react-native';
import {buildLead, COLLEAGUE} from '../../app/testing/factories';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl} from '../../app/testing/userActions';
import {withLead} from '../../components';
import {selectLeadById} from '../../sync';
import {CardSuggestions, ConflictSection, EarlierValuesSection} from '.';

const LeadSections = withLead(({lead}) => (
  <>
    <ConflictSection lead={lead} />
    <CardSuggestions lead={lead} />
    <EarlierValuesSection lead={lead} />
  </>
));

/** The lead's title is `CTO`, and each earlier value is an open one for the title by default. */
async function renderSections(...earlierValues) {
  const defaults = {field: 'title', value: 'Buyer', memberId: COLLEAGUE.id, isOpen: true};
  const lead = buildLead({title: 'CTO'});
  lead.earlierValues = earlierValues.map((overrides, index) => ({
    id: `value-${index}`,
    createdAt: lead.createdAt,
    ...defaults,
    ...overrides,
  }));
  const {getState} = await renderScreen(LeadSections, {params: {leadId: lead.id}, leads: [lead]});
  return () => selectLeadById(getState(), lead.id);
}

test.each([
  ['Keep: CTO', 'CTO'],
  ['Restore: Buyer', 'Buyer'],
])('resolves a conflict with "%s"', async (action, expectedTitle) => {
  const getLead = await renderSections({reason: 'conflict'});
  await pressControl(action);
  expect(getLead().title).toBe(expectedTitle);
  expect(screen.queryByText(/Changed on two phones/)).not.toBeOnTheScreen();
});

test('shows a conflicting follow-up as one value', async () => {
  const value = {nextStep: 'Call', assigneeId: COLLEAGUE.id, dueDate: null, isFollowUpDone: true};
  await renderSections({reason: 'conflict', field: 'followUp', value});
  expect(screen.getByText(`Call · ${COLLEAGUE.displayName} · Done`)).toBeOnTheScreen();
});

test('restores a value that a merge left out', async () => {
  const getLead = await renderSections({reason: 'merge', isOpen: false});
  await pressControl('Restore: Buyer');
  expect(getLead().title).toBe('Buyer');
});

test('offers the value that a restore replaced', async () => {
  await renderSections({reason: 'conflict'});
  await pressControl('Restore: Buyer');
  expect(screen.getByRole('button', {name: 'Restore: CTO'})).toBeOnTheScreen();
});

describe('values from a card photo', () => {
  const renderSuggestions = () =>
    renderSections({reason: 'card'}, {reason: 'card', field: 'company', value: 'Probe SE'});

  test('are taken one at a time', async () => {
    const getLead = await renderSuggestions();
    await pressControl('Use: Buyer');
    expect(getLead()).toMatchObject({title: 'Buyer', company: 'Probe AG'});
  });

  test('are taken all at once', async () => {
    const getLead = await renderSuggestions();
    await pressControl('Use all');
    expect(getLead()).toMatchObject({title: 'Buyer', company: 'Probe SE'});
  });

  test('stay restorable after the user keeps the current details', async () => {
    await renderSuggestions();
    await pressControl('Keep current details');
    expect(screen.getByRole('button', {name: 'Restore: Probe SE'})).toBeOnTheScreen();
  });
});
