import isEqual from 'fast-deep-equal';
import {useRef, useState} from 'react';
import {useSession} from '../sync';
import {adoptRemoteChanges, listRemoteChanges} from './remoteChanges';
import {useRequestForm} from './useRequestForm';

class StaleSaveError extends Error {
  constructor(changes, {isDeleted = false} = {}) {
    super('Another admin has changed the values that the form is based on');
    this.name = 'StaleSaveError';
    this.changes = changes;
    this.isDeleted = isDeleted;
  }
}

/**
 * A `useRequestForm` form for one item of the team's configuration. If another admin has changed
 * that item since the form opened, the save is refused: the input stays, takes over their changes
 * to untouched values, and `SaveFooter` lists them. The next save then goes through.
 *
 * @param {object} options
 * @param {(state) => object | null} options.selectValues the saved values, or null without the item
 * @param {object} [options.defaultValues] the values of a new item, and any that are never saved
 * @param {(field, value) => {label: string, text: string}} options.describeValue words a changed
 *   value, or a changed record of a list
 * @param {boolean} [options.areFieldsIndependent] refuses only when both changed the same field
 * @param {(values, savedValues) => Promise<object | null>} [options.prepareValues] null cancels
 * @param {(values, savedValues, state) => {method, url, body}} options.createRequest
 * @param {() => unknown} options.onSaved
 */
export function useTeamForm({
  schema,
  selectValues,
  defaultValues,
  describeValue,
  areFieldsIndependent = false,
  prepareValues = async values => values,
  createRequest,
  onSaved,
}) {
  const session = useSession();
  const [initialValues] = useState(() => selectValues(session.store.getState()));
  const baseValuesRef = useRef(initialValues);
  const submissionsRef = useRef([]);
  const [staleSave, setStaleSave] = useState(null);
  const form = useRequestForm({
    schema,
    defaultValues: {...defaultValues, ...initialValues},
    onSubmit: submitValues,
  });

  function replaceInput(values, newValues) {
    Object.entries(newValues)
      .filter(([field, value]) => !isEqual(value, values[field]))
      .forEach(([field, value]) => form.setValue(field, value, {shouldDirty: true}));
    return newValues;
  }

  /** Moves the form onto `savedValues`, and returns `values` with the changes that it adopts. */
  function rebaseValues(values, savedValues) {
    const baseValues = baseValuesRef.current;
    if (isEqual(baseValues, savedValues)) {
      return values;
    }
    const submissions = [...submissionsRef.current, values];
    baseValuesRef.current = savedValues;
    // The revision has changed, so the server can no longer apply any of them.
    submissionsRef.current = [];
    if (!savedValues) {
      throw new StaleSaveError([], {isDeleted: true});
    }
    const changes = listRemoteChanges(baseValues ?? values, savedValues, submissions);
    const rebasedValues = replaceInput(values, adoptRemoteChanges(values, changes));
    if (changes.some(change => change.isContested || !areFieldsIndependent)) {
      throw new StaleSaveError(changes);
    }
    return rebasedValues;
  }

  async function saveValues(input) {
    const knownValues = selectValues(session.store.getState());
    const rebasedInput = rebaseValues(input, knownValues);
    const preparedValues = await prepareValues(rebasedInput, knownValues ?? initialValues);
    if (!preparedValues) {
      return;
    }
    let values = replaceInput(rebasedInput, preparedValues);
    await session.saveConfiguration(state => {
      const savedValues = selectValues(state);
      values = rebaseValues(values, savedValues);
      submissionsRef.current.push(values);
      return createRequest(values, savedValues, state);
    });
    await onSaved();
  }

  async function submitValues(input) {
    setStaleSave(null);
    try {
      await saveValues(input);
    } catch (error) {
      if (!(error instanceof StaleSaveError)) {
        throw error;
      }
      setStaleSave({changes: error.changes, isDeleted: error.isDeleted});
    }
  }

  return {...form, initialValues, staleSave: staleSave && {...staleSave, describeValue}};
}
