import {yupResolver} from '@hookform/resolvers/yup';
import {useCallback, useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {contactSchema, getChangedValues, getContactValues} from '../leadForm';

const resolver = yupResolver(contactSchema);

/**
 * The contact form of `lead`. A field follows the lead, as recognition or a colleague changes it,
 * until the user edits that field.
 */
export function useLeadForm(lead) {
  const form = useForm({
    resolver,
    defaultValues: getContactValues(lead),
    // Recognition may still supply the name.
    context: {isNameRequired: lead.ocrStatus !== 'pending'},
  });
  const {getValues, getFieldState, resetField, trigger} = form;
  // `origin` is the lead that the user saw on the first keystroke. Conflict checks start from it.
  const [edits, setEdits] = useState({fields: [], origin: null});

  useEffect(() => {
    for (const [field, value] of Object.entries(getContactValues(lead))) {
      if (!edits.fields.includes(field) && getValues(field) !== value) {
        resetField(field, {defaultValue: value});
      }
    }
  }, [lead, edits, getValues, resetField]);

  const markEdited = useCallback(
    field => {
      setEdits(current =>
        current.fields.includes(field)
          ? current
          : {fields: [...current.fields, field], origin: current.origin ?? lead},
      );
      if (field === 'company' && getFieldState('lastName').invalid) {
        trigger('lastName');
      }
    },
    [lead, getFieldState, trigger],
  );

  return {
    ...form,
    markEdited,
    editOrigin: edits.origin ?? lead,
    uncertainFields: lead.uncertainFields.filter(field => !edits.fields.includes(field)),
    getChanges: () => getChangedValues(lead, getValues(), edits.fields),
  };
}
