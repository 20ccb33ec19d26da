import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Text} from '../../../../design-system';
import {Signature} from '../../../../design-system/icons';
import {ROUTES} from '../../../../navigation/routes';
import {OptInNotice} from '../../../conversation';
import StageScreen from './StageScreen';

/** The member's side of the consent. The visitor gets a screen that shows nothing of the report. */
export default function ConsentStage({lead, stage, flow}) {
  const {t} = useTranslation('report');
  const navigation = useNavigation();
  const hasAskedRef = useRef(false);

  // Signed or declined, the visitor has answered when the device comes back.
  const handleFocus = useEffectEvent(() => hasAskedRef.current && flow.onNext?.());
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  function openSignature() {
    hasAskedRef.current = true;
    navigation.navigate(ROUTES.SIGNATURE, {leadId: lead.id});
  }

  return (
    <StageScreen flow={flow} title={t('consent.prompt')} hasInput={stage.isDone}>
      {stage.isDone ? (
        <Banner
          tone={stage.status === 'signed' ? 'success' : 'warning'}
          message={t(`consent.${stage.status}Notice`)}
        />
      ) : (
        <Text color="textSecondary">{t('consent.hint')}</Text>
      )}
      <OptInNotice lead={lead} />
      <Button
        variant={stage.isDone ? 'secondary' : 'primary'}
        icon={Signature}
        label={t('consent.ask')}
        onPress={openSignature}
      />
    </StageScreen>
  );
}
