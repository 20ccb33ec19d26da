import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {ActionSheet, useToast} from '../../../design-system';
import {Pencil, Trash2} from '../../../design-system/icons';
import {RequestConfirmSheet} from '../../../forms';
import {useSession} from '../../../sync';
import {deleteMaterial} from '../api';
import MaterialFormSheet from './MaterialFormSheet';

/** An admin's sheets for one material. `openSheet` is 'menu', 'form', 'removal' or null. */
export default function MaterialSheets({material, isNew, openSheet, onChangeSheet}) {
  const {t} = useTranslation('materials');
  const session = useSession();
  const toast = useToast();
  const {id, kind, title} = material;
  const editLabel = t(`editLabels.${kind}`);
  const closeSheet = () => onChangeSheet(null);

  async function removeMaterial() {
    await deleteMaterial(session, id);
    toast.showSuccess(t('removal.done'));
  }

  return (
    <>
      <ActionSheet
        title={title}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          {label: editLabel, icon: Pencil, onPress: () => onChangeSheet('form')},
          {
            label: t('remove'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => onChangeSheet('removal'),
          },
        ]}
      />
      <MaterialFormSheet
        material={material}
        title={isNew ? t('addLink') : editLabel}
        isOpen={openSheet === 'form'}
        onClose={closeSheet}
      />
      <RequestConfirmSheet
        isDestructive
        title={t('removal.title', {title})}
        message={t(`removal.${kind}`, {dayCount: LIMITS.documentLinkDays})}
        confirmLabel={t('remove')}
        isOpen={openSheet === 'removal'}
        onConfirm={removeMaterial}
        onClose={closeSheet}
      />
    </>
  );
}
