import {LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {
  selectMaterials,
  selectPreference,
  selectTeam,
  selectTemplates,
  useSession,
} from '../../../sync';

const CARD_PREFERENCE = 'hasSenderCard';

/** Each language has its own last selection, so that no visitor gets another language's material. */
function getPreferenceKey(state, language) {
  return language === selectTeam(state).language ? 'mailSelection' : `mailSelection.${language}`;
}

function selectLastSelection(state, language) {
  return selectPreference(state, getPreferenceKey(state, language));
}

/** Prefers the lead's language, then the team's. */
function selectInitialTemplate(state, lead) {
  const templates = selectTemplates(state);
  const findFirstIn = language => templates.find(template => template.language === language);
  const first =
    findFirstIn(lead.language) ?? findFirstIn(selectTeam(state).language) ?? templates[0];
  const lastId = selectLastSelection(state, first.language)?.templateId;
  const isRepeated = ({id, language, materialIds}) =>
    id === lastId && language === first.language && materialIds.length === 0;
  return templates.find(isRepeated) ?? first;
}

/**
 * The chosen template, materials and vCard. They start as those of `resentMail`, or else with a
 * template in the lead's language and its default materials. Only a template without default
 * materials repeats this device's last mail in that language. `template` is undefined once the
 * chosen one is removed, since another text must not take its place unasked.
 */
export function useMailSelection(lead, resentMail) {
  const session = useSession();
  const store = useStore();
  const templates = useSelector(selectTemplates);
  const allMaterials = useSelector(selectMaterials);
  const [preselection, setPreselection] = useState(resentMail);
  // The member's own ticks outlast a change of the template.
  const [choicesById, setChoicesById] = useState({});
  const [hasSenderCard, setHasSenderCard] = useState(() =>
    Boolean(
      resentMail ? resentMail.hasSenderCard : selectPreference(store.getState(), CARD_PREFERENCE),
    ),
  );

  // `leadLanguage` marks a choice that the member has not made.
  function preselectTemplate({id, language, materialIds}, leadLanguage) {
    const lastIds = selectLastSelection(store.getState(), language)?.materialIds ?? [];
    setPreselection({
      templateId: id,
      materialIds: materialIds.length > 0 ? materialIds : lastIds,
      leadLanguage,
    });
  }

  // Recognition can supply the language while the screen is open.
  const hasLanguageChanged = (preselection?.leadLanguage ?? lead.language) !== lead.language;
  if ((!preselection || hasLanguageChanged) && templates.length > 0) {
    preselectTemplate(selectInitialTemplate(store.getState(), lead), lead.language);
  }
  const template = templates.find(({id}) => id === preselection?.templateId);
  const materials = allMaterials
    .filter(({id}) => choicesById[id] ?? preselection?.materialIds.includes(id))
    .slice(0, LIMITS.materialsPerMail);
  const materialIds = materials.map(({id}) => id);

  // The mail is already saved, so a failure here costs only the preselection.
  function storeSelection() {
    const key = getPreferenceKey(store.getState(), template.language);
    return Promise.allSettled([
      session.savePreference(key, {templateId: template.id, materialIds}),
      session.savePreference(CARD_PREFERENCE, hasSenderCard),
    ]);
  }

  return {
    template,
    materials,
    materialIds,
    hasSenderCard,
    chooseTemplate: chosenTemplate => preselectTemplate(chosenTemplate),
    toggleMaterial: id => setChoicesById({...choicesById, [id]: !materialIds.includes(id)}),
    setHasSenderCard,
    storeSelection,
  };
}
