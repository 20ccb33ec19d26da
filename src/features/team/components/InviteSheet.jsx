import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {createInvitationLink} from '../../../api/invitationLinks';
import {formatHost} from '../../../api/serverAddress';
import {usePlatform, usePreferences} from '../../../contexts';
import {
  Button,
  MAX_COMPACT_FONT_SCALE,
  QrCode,
  radius,
  Row,
  Sheet,
  spacing,
  Text,
  useTheme,
  useToast,
} from '../../../design-system';
import {RefreshCw, Share} from '../../../design-system/icons';
import {RequestConfirmSheet} from '../../../forms';
import {selectTeam, useSession} from '../../../sync';
import {regenerateInviteCode} from '../api';

const QR_CODE_SIZE = 200;

function InviteCode({code}) {
  const {t} = useTranslation('team');
  const {colors} = useTheme();
  const characters = [...code];
  return (
    <Row accessible role="group" aria-label={`${t('invite.code')}: ${characters.join(' ')}`}>
      {characters.map((character, index) => (
        <View key={index} style={[styles.cell, {backgroundColor: colors.neutralTintSubtle}]}>
          <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {character}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** Shows, shares and replaces the invitation, whose code only an admin's snapshot contains. */
export default function InviteSheet({isOpen, onClose}) {
  const {t} = useTranslation('team');
  const {share} = usePlatform();
  const session = useSession();
  const {showError, showSuccess} = useToast();
  const {name, inviteCode} = useSelector(selectTeam);
  const {currentOrigin: serverOrigin} = usePreferences().preferences.servers;
  const link = createInvitationLink({serverOrigin, inviteCode});
  const [isConfirming, setIsConfirming] = useState(false);

  async function shareLink() {
    try {
      await share.shareText(t('invite.shareText', {team: name, link}));
    } catch {
      showError(t('invite.shareFailed'));
    }
  }

  async function replaceCode() {
    await regenerateInviteCode(session);
    showSuccess(t('invite.regenerated'));
  }

  if (inviteCode === null) {
    return null;
  }
  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t('invite.title')}
        message={t('invite.message')}
        onClose={onClose}>
        <QrCode value={link} label={t('invite.qrCode')} size={QR_CODE_SIZE} />
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('invite.manualSteps', {host: formatHost(serverOrigin)})}
        </Text>
        <InviteCode code={inviteCode} />
        <View style={styles.buttons}>
          <Button icon={Share} label={t('invite.share')} onPress={shareLink} />
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('invite.regenerate')}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </Sheet>
      <RequestConfirmSheet
        isOpen={isConfirming}
        title={t('invite.regenerateTitle')}
        message={t('invite.regenerateMessage')}
        confirmLabel={t('invite.regenerateConfirm')}
        onConfirm={replaceCode}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, alignItems: 'center', paddingVertical: spacing.md, borderRadius: radius.md},
  buttons: {gap: spacing.sm, marginTop: spacing.xs},
});
