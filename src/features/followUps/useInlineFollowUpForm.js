import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {shallowEqual, useSelector} from 'react-redux';
import {usePlatform} from '../../contexts';
import {useSaveChange} from '../../hooks';
import {selectMemberId, selectMembers} from '../../sync';
import {followUpSchema, getFollowUpValues} from './followUpForm';

/**
 * The form of `FollowUpFields` without a Save button. `saveInput` stores what has changed and
 * resolves to true on success. It also runs when the app moves to the background.
 */
export function useInlineFollowUpForm(lead) {
  const {lifecycle} = usePlatform();
  const saveChange = useSaveChange();
  const members = useSelector(selectMembers);
  const memberId = useSelector(selectMemberId);
  // The version at the opening makes a teammate's concurrent follow-up a conflict.
  const [{id: leadId, version}] = useState(lead);
  const defaultValues = getFollowUpValues(lead, members, memberId);
  const savedValuesRef = useRef(defaultValues);
  const form = useForm({defaultValues, resolver: yupResolver(followUpSchema)});

  async function saveInput() {
    if (!(await form.trigger())) {
      return false;
    }
    const values = form.getValues();
    if (shallowEqual(values, savedValuesRef.current)) {
      return true;
    }
    const fields = {...followUpSchema.cast(values), isFollowUpDone: false};
    const isSaved = await saveChange({op: 'lead.update', leadId, version, payload: {fields}});
    if (isSaved) {
      savedValuesRef.current = values;
    }
    return isSaved;
  }

  const handleLifecycle = useEffectEvent(isForeground => !isForeground && saveInput());
  useEffect(() => lifecycle.subscribe(isForeground => handleLifecycle(isForeground)), [lifecycle]);

  return {control: form.control, isDirty: form.formState.isDirty, saveInput};
}
