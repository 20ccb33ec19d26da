import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../design-system';
import RewordingChoices from './components/RewordingChoices';

const MESSAGE_KEYS_BY_KIND = {criterion: 'ratingsMessage', purpose: 'signaturesMessage'};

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

  const messageKey = MESSAGE_KEYS_BY_KIND[prompt?.rewordings[0].kind] ?? 'answersMessage';
  const rewordingSheet = (
    <Sheet
      isOpen={prompt !== null}
      title={t('rewording.title')}
      message={t(`rewording.${messageKey}`)}
      onClose={() => closeSheet(null)}>
      {prompt && <RewordingChoices rewordings={prompt.rewordings} onConfirm={closeSheet} />}
    </Sheet>
  );
  return {askForNewMeanings, rewordingSheet};
}
