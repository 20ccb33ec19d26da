import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {withLead} from '../../../components';
import {
  Button,
  ConfirmSheet,
  Header,
  Screen,
  useToast,
  useUnsavedChangesGuard,
} from '../../../design-system';
import DrawingSurface from '../components/drawing/DrawingSurface';
import {useDrawing} from '../hooks/useDrawing';

function SketchScreen({lead, navigation}) {
  const {t} = useTranslation('conversation');
  const {showSuccess} = useToast();
  const drawing = useDrawing(lead.id);
  const [isClearOpen, setIsClearOpen] = useState(false);
  const {guardSheet, allowLeave} = useUnsavedChangesGuard(drawing.hasStrokes);

  async function saveSketch() {
    if (await drawing.saveDrawing({kind: 'sketch'})) {
      showSuccess(t('sketch.saved'));
      allowLeave();
      navigation.goBack();
    }
  }

  function confirmClear() {
    setIsClearOpen(false);
    drawing.clearDrawing();
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header leading="close" title={t('actions.sketch')} />}
      footer={
        <Button
          label={t('sketch.save')}
          isDisabled={!drawing.hasStrokes}
          isLoading={drawing.isSaving}
          onPress={saveSketch}
        />
      }>
      <DrawingSurface
        drawing={drawing}
        label={t('sketch.pad')}
        hint={t('sketch.hint')}
        onClear={() => setIsClearOpen(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isClearOpen}
        title={t('sketch.clearTitle')}
        confirmLabel={t('drawing.clear')}
        onConfirm={confirmClear}
        onClose={() => setIsClearOpen(false)}
      />
      {guardSheet}
    </Screen>
  );
}

export default withLead(SketchScreen);
