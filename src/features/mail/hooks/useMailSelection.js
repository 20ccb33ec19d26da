import {LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectMaterials, selectPreference, selectTemplates, useSession} from '../../../sync';

const SELECTION_PREFERENCE = 'mailSelection';

/**
 * The chosen template and materials. They start as those of `resentMail`, or else of the last mail
 * from this device. What an admin has removed drops out.
 */
export function useMailSelection(resentMail) {
  const session = useSession();
  const templates = useSelector(selectTemplates);
  const allMaterials = useSelector(selectMaterials);
  const lastSelection = useSelector(state => selectPreference(state, SELECTION_PREFERENCE));
  const initialSelection = resentMail ?? lastSelection;
  const [templateId, setTemplateId] = useState(initialSelection?.templateId);
  const [checkedIds, setCheckedIds] = useState(initialSelection?.materialIds ?? []);

  const template = templates.find(({id}) => id === templateId) ?? templates[0];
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
