import {getTitledName} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {withLead} from '../../../components';
import {usePlatform} from '../../../contexts';
import {Button, DiscardChangesSheet, Screen, useLeaveGuard} from '../../../design-system';
import {LanguageProvider} from '../../../i18n';
import ConsentCard from '../components/consent/ConsentCard';
import ConsentHeader from '../components/consent/ConsentHeader';
import PrivacyNotice from '../components/consent/PrivacyNotice';
import DrawingSurface from '../components/drawing/DrawingSurface';
import HandBackScreen from '../components/drawing/HandBackScreen';
import SignerCaption from '../components/drawing/SignerCaption';
import SignerNameSheet from '../components/drawing/SignerNameSheet';
import {useConsentForm} from '../hooks/useConsentForm';
import {useConversationChanges} from '../hooks/useConversationChanges';
import {useDrawing} from '../hooks/useDrawing';

function SignatureForm({lead, consentForm, onDone}) {
  const {t} = useTranslation('conversation');
  const {haptics} = usePlatform();
  const {snapshot, chosenLanguage} = consentForm;
  const {saveLanguage} = useConversationChanges(lead.id);
  // A sync must not replace the name that the visitor has already read.
  const [signerName, setSignerName] = useState(() => getTitledName(lead));
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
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
    if (!(await drawing.saveDrawing({kind: 'signature', signerName, ...snapshot}))) {
      return;
    }
    haptics.playHaptic('success');
    setOutcome('signed');
    // The visitor's own choice also selects the language of their mails.
    if (chosenLanguage && chosenLanguage !== lead.language) {
      await saveLanguage(chosenLanguage);
    }
  }

  if (outcome) {
    const hasEmailPurpose = snapshot.purposes.some(
      ({channel, isTicked}) => channel === 'email' && isTicked,
    );
    return (
      <HandBackScreen
        isSigned={outcome === 'signed'}
        needsConfirmation={snapshot.isDoubleOptIn && hasEmailPurpose}
        onDone={onDone}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ConsentHeader
          languages={consentForm.languages}
          language={snapshot.language}
          onChangeLanguage={consentForm.chooseLanguage}
        />
      }
      footer={
        <Button
          label={t('signature.save')}
          isDisabled={!drawing.hasLines}
          isLoading={drawing.isSaving}
          onPress={saveSignature}
        />
      }>
      <ConsentCard
        snapshot={snapshot}
        onTogglePurpose={consentForm.togglePurpose}
        onOpenPrivacyNotice={() => setIsNoticeOpen(true)}
      />
      <DrawingSurface
        drawing={drawing}
        label={t('signature.pad')}
        hint={t('signature.hint')}
        caption={<SignerCaption name={signerName} onPress={() => setIsNameSheetOpen(true)} />}
        onClear={drawing.clearDrawing}
      />
      {isNoticeOpen && (
        <PrivacyNotice url={snapshot.privacyUrl} onClose={() => setIsNoticeOpen(false)} />
      )}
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

/** The visitor holds the device, so this screen shows nothing of the lead except their name. */
function SignatureScreen({lead, navigation}) {
  const consentForm = useConsentForm(lead);
  return (
    <LanguageProvider language={consentForm.labelLanguage}>
      <SignatureForm lead={lead} consentForm={consentForm} onDone={navigation.goBack} />
    </LanguageProvider>
  );
}

export default withLead(SignatureScreen);
