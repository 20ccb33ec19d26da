import {isValidHexColor, normalizeHexColor} from '@fairjot/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Card,
  FormTextField,
  ListGroup,
  SectionHeader,
  spacing,
  useToast,
} from '../../../design-system';
import {usePhotoPermission} from '../../../hooks';
import {selectTeam, useMediaUri} from '../../../sync';
import BrandPreview from './BrandPreview';
import ColorSwatches from './ColorSwatches';
import ImageRow from './ImageRow';

function useImageUri(kind, mediaId, pickedImages) {
  const pickedUri = pickedImages.getPickedUri(mediaId);
  const {uri: savedUri} = useMediaUri({id: pickedUri ? null : mediaId, kind});
  return pickedUri ?? savedUri;
}

export default function BrandingFields({form, pickedImages}) {
  const {t} = useTranslation('branding');
  const {requestPhotoPermission, permissionSheet} = usePhotoPermission();
  const toast = useToast();
  const team = useSelector(selectTeam);
  const values = useWatch({control: form.control});
  const logoUri = useImageUri('logo', values.logoId, pickedImages);
  const startImageUri = useImageUri('startImage', values.startImageId, pickedImages);
  const color = normalizeHexColor(values.primaryColor);

  function changeField(name, value) {
    form.setValue(name, value, {shouldDirty: true, shouldValidate: true});
  }

  async function pickImage(kind, name) {
    if (!(await requestPhotoPermission())) {
      return;
    }
    try {
      const mediaId = await pickedImages.pickImage(kind);
      if (mediaId) {
        changeField(name, mediaId);
      }
    } catch {
      toast.showError(t('pickFailed'));
    }
  }

  function renderImageRow(kind, name, uri) {
    return (
      <ImageRow
        kind={kind}
        uri={uri}
        hasImage={values[name] !== null}
        onPick={() => pickImage(kind, name)}
        onRemove={() => changeField(name, null)}
      />
    );
  }

  return (
    <>
      <BrandPreview
        teamName={team.name}
        primaryColor={isValidHexColor(color) ? color : team.primaryColor}
        logoUri={logoUri}
        startImageUri={startImageUri}
      />
      <ListGroup>
        {renderImageRow('logo', 'logoId', logoUri)}
        {renderImageRow('startImage', 'startImageId', startImageUri)}
      </ListGroup>
      <SectionHeader title={t('color.title')} />
      <Card style={styles.colors}>
        <ColorSwatches value={color} onChange={value => changeField('primaryColor', value)} />
        <FormTextField
          control={form.control}
          name="primaryColor"
          label={t('color.hex')}
          hint={t('color.hint')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
      {permissionSheet}
    </>
  );
}

const styles = StyleSheet.create({
  colors: {gap: spacing.md},
});
