import {getFullName} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {withLead} from '../../../components';
import {usePlatform} from '../../../contexts';
import {Button, EmptyState, Header, Screen, useUnsavedChangesGuard} from '../../../design-system';
import {CircleCheck} from '../../../design-system/icons';
import {selectTeam} from '../../../sync';
import ConsentCard from '../components/drawing/ConsentCard';
import DrawingSurface from '../components/drawing/DrawingSurface';
import SignerCaption from '../components/drawing/SignerCaption';
import SignerNameSheet from '../components/drawing/SignerNameSheet';
import {useDrawing} from '../hooks/useDrawing';

/** The visitor holds the device, so this screen shows nothing of the lead except their name. */
function SignatureScreen({lead, navigation}) {
  const {t} = useTranslation('conversation');
  const {haptics} = usePlatform();
  const team = useSelector(selectTeam);
  // Both stay as first shown: a sync must not replace what the visitor has already read.
  const [consentText] = useState(team.consentText);
  const [signerName, setSignerName] = useState(() => getFullName(lead));
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const [isSigned, setIsSigned] = useState(false);
  const drawing = useDrawing(lead.id);
  const {guardSheet} = useUnsavedChangesGuard(drawing.hasStrokes && !isSigned, {
    title: t('signature.discardTitle'),
  });

  async function saveSignature() {
    if (signerName === '') {
      setIsNameSheetOpen(true);
      return;
    }
    const details = {kind: 'signature', signerName, consentTextSnapshot: consentText};
    if (await drawing.saveDrawing(details)) {
      haptics.playHaptic('success');
      setIsSigned(true);
    }
  }

  // Returning at once would show the visitor the team's notes and rating.
  if (isSigned) {
    return (
      <Screen>
        <EmptyState
          tone="success"
          icon={CircleCheck}
          title={t('signature.thanksTitle')}
          message={t('signature.thanksMessage')}
          action={{variant: 'secondary', label: t('done'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header leading="close" title={t('signature.title')} />}
      footer={
        <Button
          label={t('signature.save')}
          isDisabled={!drawing.hasStrokes}
          isLoading={drawing.isSaving}
          onPress={saveSignature}
        />
      }>
      <ConsentCard text={consentText} />
      <DrawingSurface
        drawing={drawing}
        label={t('signature.pad')}
        hint={t('signature.hint')}
        caption={<SignerCaption name={signerName} onPress={() => setIsNameSheetOpen(true)} />}
        onClear={drawing.clearDrawing}
      />
      <SignerNameSheet
        isOpen={isNameSheetOpen}
        initialName={signerName}
        onChange={setSignerName}
        onClose={() => setIsNameSheetOpen(false)}
      />
      {guardSheet}
    </Screen>
  );
}

export default withLead(SignatureScreen);
