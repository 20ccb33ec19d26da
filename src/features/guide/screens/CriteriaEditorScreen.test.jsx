import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {renderEditor} from '../testing/renderEditor';
import CriteriaEditorScreen from './CriteriaEditorScreen';

const criteria = [
  {id: 'budget', name: 'Budget', weight: 10},
  {id: 'timing', name: 'Timing', weight: 1},
];

const renderCriteria = () => renderEditor(CriteriaEditorScreen, {criteria});

test('keeps the id of an edited criterion, so that its ratings still count', async () => {
  const {getLastBody} = await renderCriteria();
  await pressControl('Remove: Criterion 1');
  await fillFields({'Criterion 1': 'Urgency'});
  await pressControl('Increase weight: Criterion 1');
  await pressControl('Save');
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
