import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../design-system';
import RewordingChoices from './components/RewordingChoices';

/**
 * `askForNewMeanings(rewordings)` resolves to the ids of those that the admin declares new instead
 * of corrected, or to null if the admin cancels.
 */
export function useRewordingSheet() {
  const {t} = useTranslation('guide');
  const [prompt, setPrompt] = useState(null);

  async function askForNewMeanings(rewordings) {
    return rewordings.length === 0 ? [] : new Promise(resolve => setPrompt({rewordings, resolve}));
  }

  function closeSheet(newMeaningIds) {
    setPrompt(null);
    prompt.resolve(newMeaningIds);
  }

  const isForCriteria = prompt?.rewordings[0].kind === 'criterion';
  const rewordingSheet = (
    <Sheet
      isOpen={prompt !== null}
      title={t('rewording.title')}
      message={t(isForCriteria ? 'rewording.ratingsMessage' : 'rewording.answersMessage')}
      onClose={() => closeSheet(null)}>
      {prompt && <RewordingChoices rewordings={prompt.rewordings} onConfirm={closeSheet} />}
    </Sheet>
  );
  return {askForNewMeanings, rewordingSheet};
}
