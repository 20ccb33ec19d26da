import {chooseConsentLanguage, createConsentSnapshot, listConsentLanguages} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectTeam} from '../../../sync';
import {toggleId} from '../toggleId';

/** The visitor's choices on the signature screen. `snapshot` is both shown and stored. */
export function useConsentForm(lead) {
  const {i18n} = useTranslation();
  // A sync must not replace what the visitor has already read.
  const [team] = useState(useSelector(selectTeam));
  const [initialLanguage] = useState(() =>
    chooseConsentLanguage(team, [lead.language, i18n.language, team.language]),
  );
  const [chosenLanguage, chooseLanguage] = useState(null);
  const [tickedIds, setTickedIds] = useState([]);
  const languages = listConsentLanguages(team);
  const snapshot = createConsentSnapshot(team, chosenLanguage ?? initialLanguage, tickedIds);

  return {
    snapshot,
    languages,
    chosenLanguage,
    // Without a switch, the labels stay in the language of the member who hands the device over.
    labelLanguage: languages.length > 1 ? snapshot.language : i18n.language,
    chooseLanguage,
    togglePurpose: id => setTickedIds(ids => toggleId(ids, id)),
  };
}
