import {listMisaddressedMails} from '@fairjot/domain';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from 'react-redux';
import {selectLeadById, selectMemberId} from '../../../sync';
import MisaddressedMailSheet from '../components/MisaddressedMailSheet';

/**
 * For a form that has saved the lead: `checkQueuedMails(onDone)` calls `onDone` at once, or after
 * the member has answered `queuedMailSheet`, which the screen has to render.
 */
export function useMisaddressedMailPrompt(lead) {
  const store = useStore();
  const [prompt, setPrompt] = useState(null);

  function checkQueuedMails(onDone) {
    const state = store.getState();
    const savedLead = selectLeadById(state, lead.id);
    if (savedLead && listMisaddressedMails(savedLead, selectMemberId(state)).length > 0) {
      Keyboard.dismiss();
      setPrompt({onDone});
    } else {
      onDone();
    }
  }

  function closePrompt() {
    setPrompt(null);
    prompt?.onDone();
  }

  const queuedMailSheet = (
    <MisaddressedMailSheet lead={lead} isOpen={prompt !== null} onClose={closePrompt} />
  );
  return {checkQueuedMails, queuedMailSheet};
}
