import {chooseConsentLanguage, getFullName} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {withLead} from '../../../components';
import {usePlatform} from '../../../contexts';
import {Button, DiscardChangesSheet, Header, Screen, useLeaveGuard} from '../../../design-system';
import {selectTeam} from '../../../sync';
import ConsentCard from '../components/drawing/ConsentCard';
import DrawingSurface from '../components/drawing/DrawingSurface';
import HandBackScreen from '../components/drawing/HandBackScreen';
import SignerCaption from '../components/drawing/SignerCaption';
import SignerNameSheet from '../components/drawing/SignerNameSheet';
import {useDrawing} from '../hooks/useDrawing';

/** The visitor holds the device, so this screen shows nothing of the lead except their name. */
function SignatureScreen({lead, navigation}) {
  const {t} = useTranslation('conversation');
  const {haptics} = usePlatform();
  const team = useSelector(selectTeam);
  // Both stay as first shown: a sync must not replace what the visitor has already read.
  const [consentText] = useState(team.consentTexts[chooseConsentLanguage(team, [team.language])]);
  const [signerName, setSignerName] = useState(() => getFullName(lead));
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const drawing = useDrawing(lead.id);
  // Leaving at once would show the visitor the team's notes and rating.
  const guard = useLeaveGuard(outcome === null);

  function declineConsent() {
    guard.cancelLeave();
    setOutcome('declined');
  }

  if (guard.isBlocking && !drawing.hasLines) {
    declineConsent();
  }

  async function saveSignature() {
    if (signerName === '') {
      setIsNameSheetOpen(true);
      return;
    }
    const details = {kind: 'signature', signerName, consentTextSnapshot: consentText};
    if (await drawing.saveDrawing(details)) {
      haptics.playHaptic('success');
      setOutcome('signed');
    }
  }

  if (outcome) {
    return <HandBackScreen isSigned={outcome === 'signed'} onDone={navigation.goBack} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header leading="close" title={t('signature.title')} />}
      footer={
        <Button
          label={t('signature.save')}
          isDisabled={!drawing.hasLines}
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
      <DiscardChangesSheet
        isOpen={guard.isBlocking && !drawing.isSaving}
        title={t('signature.discardTitle')}
        onConfirm={declineConsent}
        onClose={guard.cancelLeave}
      />
    </Screen>
  );
}

export default withLead(SignatureScreen);
