import {isValidHexColor, normalizeHexColor} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object, string} from 'yup';
import {saveTeamFields} from '../../../api/saveTeamFields';
import {SettingsForm} from '../../../forms';
import {selectTeam, useSession} from '../../../sync';
import BrandingFields from '../components/BrandingFields';
import {usePickedImages} from '../hooks/usePickedImages';

const schema = object({
  primaryColor: string()
    .transform(normalizeHexColor)
    .test('color', 'branding:color.invalid', isValidHexColor),
});

export default function BrandingScreen() {
  const {t} = useTranslation('branding');
  const session = useSession();
  const pickedImages = usePickedImages();
  const {primaryColor, logoId, startImageId} = useSelector(selectTeam);
  const [initialValues] = useState({primaryColor, logoId, startImageId});

  // Only changed fields are sent, so that another admin's change to the others stays.
  async function saveChanges(values) {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name, value]) => value !== initialValues[name]),
    );
    await pickedImages.uploadImages([changes.logoId, changes.startImageId]);
    await saveTeamFields(session, changes);
  }

  return (
    <SettingsForm
      title={t('title')}
      savedMessage={t('saved')}
      schema={schema}
      defaultValues={initialValues}
      onSave={saveChanges}
      renderFields={form => <BrandingFields form={form} pickedImages={pickedImages} />}
    />
  );
}
