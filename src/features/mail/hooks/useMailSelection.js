import {LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectMaterials, selectPreference, selectTemplates, useSession} from '../../../sync';

const SELECTION_PREFERENCE = 'mailSelection';

/**
 * The chosen template and materials. They start as those of `resentMail`, or else of the last mail
 * from this device. A removed material drops out. `template` is undefined once the chosen one is
 * removed, since another text must not take its place unasked.
 */
export function useMailSelection(resentMail) {
  const session = useSession();
  const templates = useSelector(selectTemplates);
  const allMaterials = useSelector(selectMaterials);
  const lastSelection = useSelector(state => selectPreference(state, SELECTION_PREFERENCE));
  const initialSelection = resentMail ?? lastSelection;
  const [templateId, setTemplateId] = useState(resentMail?.templateId);
  const [checkedIds, setCheckedIds] = useState(initialSelection?.materialIds ?? []);

  const findTemplate = id => templates.find(template => template.id === id);
  if (!templateId && templates.length > 0) {
    setTemplateId((findTemplate(lastSelection?.templateId) ?? templates[0]).id);
  }
  const template = findTemplate(templateId);
  const materials = allMaterials.filter(({id}) => checkedIds.includes(id));
  const materialIds = materials.map(({id}) => id);

  function toggleMaterial(materialId) {
    setCheckedIds(
      materialIds.includes(materialId)
        ? materialIds.filter(id => id !== materialId)
        : [...materialIds, materialId],
    );
  }

  // The mail is already saved, so a failure here costs only the preselection.
  function storeSelection() {
    const selection = {templateId: template.id, materialIds};
    return session.savePreference(SELECTION_PREFERENCE, selection).catch(() => {});
  }

  return {
    template,
    materials,
    materialIds,
    isFull: materialIds.length >= LIMITS.materialsPerMail,
    setTemplateId,
    toggleMaterial,
    storeSelection,
  };
}
