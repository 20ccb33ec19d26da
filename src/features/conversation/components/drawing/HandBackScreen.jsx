import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../../../design-system';
import {CircleCheck, Smartphone} from '../../../../design-system/icons';

/** Covers the lead until the visitor has handed the device back. */
export default function HandBackScreen({isSigned, needsConfirmation, onDone}) {
  const {t} = useTranslation('conversation');
  const thanksKey = needsConfirmation ? 'consent:form.confirmMessage' : 'signature.thanksMessage';
  return (
    <Screen>
      <EmptyState
        tone={isSigned ? 'success' : 'neutral'}
        icon={isSigned ? CircleCheck : Smartphone}
        title={t(isSigned ? 'signature.thanksTitle' : 'signature.declinedTitle')}
        message={t(isSigned ? thanksKey : 'signature.declinedMessage')}
        action={{variant: 'secondary', label: t('done'), onPress: onDone}}
      />
    </Screen>
  );
}
