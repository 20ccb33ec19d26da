import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {renderEditor} from '../testing/renderEditor';
import CriteriaEditorScreen from './CriteriaEditorScreen';

const criteria = [
  {id: 'budget', name: 'Budget', weight: 10},
  {id: 'timing', name: 'Timing', weight: 1},
];

const renderCriteria = () => renderEditor(CriteriaEditorScreen, {criteria});

async function saveAs(meaning) {
  await pressControl('Save');
  await pressControl(meaning, 'radio');
  await pressControl('Confirm and save');
}

test('keeps the id of a corrected criterion, so that its ratings still count', async () => {
  const {getLastBody} = await renderCriteria();
  await pressControl('Remove: Criterion 1');
  await fillFields({'Criterion 1': 'Urgency'});
  await pressControl('Increase weight: Criterion 1');
  await saveAs('Corrects the wording');
  expect(getLastBody()).toEqual({criteria: [{id: 'timing', name: 'Urgency', weight: 2}]});
});

test('keeps weights between 1 and 10', async () => {
  await renderCriteria();
  expect(screen.getByRole('button', {name: 'Increase weight: Criterion 1'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Decrease weight: Criterion 2'})).toBeDisabled();
});

test('refuses a criterion without a name', async () => {
  await renderCriteria();
  await pressControl('Add criterion');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
});

test('gives a criterion that rates something new another id', async () => {
  const {getLastBody} = await renderCriteria();
  await fillFields({'Criterion 2': 'Region'});
  await saveAs('Rates something new');
  expect(getLastBody().criteria[1].id).not.toBe('timing');
});

test('keeps that id when the response is lost', async () => {
  const {savedBodies, loseNextResponse} = await renderCriteria();
  await fillFields({'Criterion 2': 'Region'});
  loseNextResponse();
  await saveAs('Rates something new');
  await pressControl('Save');
  expect(savedBodies[1]).toEqual(savedBodies[0]);
});

test('gives a criterion that is removed and added again its id back', async () => {
  const {getLastBody} = await renderCriteria();
  await pressControl('Remove: Criterion 2');
  await pressControl('Add criterion');
  await fillFields({'Criterion 2': 'Timing'});
  await pressControl('Save');
  expect(getLastBody()).toEqual({criteria});
});

test('refuses two criteria with one name', async () => {
  await renderCriteria();
  await fillFields({'Criterion 2': ' budget'});
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Another criterion has this name.');
});

test('keeps a criterion that another admin has just added', async () => {
  const {getLastBody, changeSnapshot} = await renderCriteria();
  await pressControl('Add criterion');
  await fillFields({'Criterion 3': 'Region'});
  changeSnapshot({criteria: [...criteria, {id: 'need', name: 'Need', weight: 2}]});
  await pressControl('Save');
  await pressControl('Back to the form');
  await pressControl('Save');
  expect(getLastBody().criteria.map(({name}) => name)).toEqual([
    'Budget',
    'Timing',
    'Region',
    'Need',
  ]);
});
