import {getMissingFields} from '@fairjot/domain';
import {yupResolver} from '@hookform/resolvers/yup';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {selectLeadAttendee} from '../../attendees';
import {contactSchema, getChangedValues, getContactValues, getNormalizedValues} from '../leadForm';

const resolver = yupResolver(contactSchema);

/** Returns the visitor list's values for the empty fields of a lead that is under review. */
function useListedValues(lead) {
  const attendee = useSelector(state => selectLeadAttendee(state, lead));
  return useMemo(
    () => (attendee && !lead.isReviewed ? getMissingFields(lead, attendee) : {}),
    [lead, attendee],
  );
}

/**
 * The contact form of `lead`. A field follows the lead, as recognition or a colleague changes it,
 * until the user edits that field. `draft` is the result of `useDraft`. The form starts with its
 * values, and with those of `refusedEdit`.
 */
export function useLeadForm({lead, draft, refusedEdit}) {
  const {restoredDraft} = draft;
  const listedValues = useListedValues(lead);
  const initialValues = {...refusedEdit?.values, ...restoredDraft?.values};
  const form = useForm({
    resolver,
    defaultValues: {...getContactValues(lead), ...listedValues, ...initialValues},
    // Recognition may still supply the name.
    context: {isNameRequired: lead.ocrStatus !== 'pending'},
  });
  const {getValues, getFieldState, resetField, trigger} = form;
  // `origin` is the lead that the user saw on the first keystroke. Conflict checks start from it.
  const [edits, setEdits] = useState(() => ({
    fields: Object.keys(initialValues),
    origin:
      refusedEdit?.origin ??
      (restoredDraft && {id: draft.targetId, version: restoredDraft.version}),
  }));

  useEffect(() => {
    for (const [field, value] of Object.entries({...getContactValues(lead), ...listedValues})) {
      if (!edits.fields.includes(field) && getValues(field) !== value) {
        resetField(field, {defaultValue: value});
      }
    }
  }, [lead, listedValues, edits, getValues, resetField]);

  const markEdited = useCallback(
    field => {
      setEdits(current =>
        current.fields.includes(field)
          ? current
          : {fields: [...current.fields, field], origin: current.origin ?? lead},
      );
      const fields = Object.keys(getChangedValues(lead, getValues(), [...edits.fields, field]));
      if (fields.length > 0) {
        const values = Object.fromEntries(fields.map(name => [name, getValues(name)]));
        draft.saveDraft({values, version: (edits.origin ?? lead).version});
      } else {
        draft.deleteDraft();
      }
      if (field === 'company' && getFieldState('lastName').invalid) {
        trigger('lastName');
      }
    },
    [lead, edits, draft, getValues, getFieldState, trigger],
  );

  /**
   * The lead shows a refused value as if it were saved, so it is sent even when it is equal. So is
   * a listed value that the user has cleared, which the list would otherwise fill in again.
   */
  function getChanges() {
    const refusedFields = Object.keys(refusedEdit?.values ?? {});
    const replacedFields = edits.fields.filter(field => field in listedValues);
    return {
      ...listedValues,
      ...getNormalizedValues(getValues(), [...refusedFields, ...replacedFields]),
      ...getChangedValues(lead, getValues(), edits.fields),
    };
  }

  return {
    ...form,
    markEdited,
    getChanges,
    editedFields: edits.fields,
    listedFields: Object.keys(listedValues).filter(field => !edits.fields.includes(field)),
    editOrigin: edits.origin ?? lead,
    hasUnsavedInput: form.formState.isDirty || restoredDraft !== null,
    uncertainFields: lead.uncertainFields.filter(field => !edits.fields.includes(field)),
  };
}
