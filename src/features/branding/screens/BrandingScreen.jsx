import {isValidHexColor, normalizeHexColor} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {TeamFieldsForm} from '../../../forms';
import BrandingFields from '../components/BrandingFields';
import {usePickedImages} from '../hooks/usePickedImages';

const schema = object({
  primaryColor: string()
    .transform(normalizeHexColor)
    .test('color', 'branding:color.invalid', isValidHexColor),
});

export default function BrandingScreen() {
  const {t} = useTranslation('branding');
  const pickedImages = usePickedImages();

  async function uploadImages(values) {
    await pickedImages.uploadImages([values.logoId, values.startImageId]);
    return values;
  }

  return (
    <TeamFieldsForm
      title={t('title')}
      savedMessage={t('saved')}
      schema={schema}
      fieldLabels={{
        primaryColor: t('color.title'),
        logoId: t('logo.title'),
        startImageId: t('startImage.title'),
      }}
      formatValue={(field, value) =>
        field === 'primaryColor' ? value : value && t('changedImage')
      }
      prepareValues={uploadImages}
      renderFields={form => <BrandingFields form={form} pickedImages={pickedImages} />}
    />
  );
}
