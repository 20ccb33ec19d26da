import {canDeleteLead, hasName, LIMITS} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionSheet, IconButton} from '../../../design-system';
import {
  Camera,
  Contact,
  Ellipsis,
  FileDown,
  Forward,
  ImagePlus,
  ShieldX,
  Signature,
  Trash2,
  UserPlus,
} from '../../../design-system/icons';
import {useLeadName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectActor} from '../../../sync';
import {useLeadDataExport} from '../../exports';
import {ForwardSheet, selectCanForward} from '../../forwarding';
import {useShareContact} from '../hooks/useShareContact';
import {getAddCardPhotoKey} from '../leadText';
import DeleteLeadSheet from './DeleteLeadSheet';
import EraseLeadSheet from './EraseLeadSheet';

/** The header button for a lead's less frequent actions. A deleted lead has only the admin's. */
export default function LeadMenu({lead, hasChecklist}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const actor = useSelector(selectActor);
  const name = useLeadName()(lead);
  const {startExport, exportSheet} = useLeadDataExport(lead);
  const canForward = useSelector(selectCanForward);
  const shareContact = useShareContact(lead);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isDeletable = canDeleteLead(lead, actor);
  const isShareable = !lead.deleted && hasName(lead);

  const consentAction = {
    label: t('report:consent.menu'),
    icon: Signature,
    onPress: () => navigation.navigate(ROUTES.SIGNATURE, {leadId: lead.id}),
  };
  const colleagueAction = {
    label: t('report:colleague.title'),
    icon: UserPlus,
    onPress: () => navigation.navigate(ROUTES.COLLEAGUE_SCAN, {leadId: lead.id}),
  };
  const actions = [
    isShareable &&
      canForward && {
        label: t('forwarding:menu'),
        icon: Forward,
        onPress: () => setSheetName('forward'),
      },
    isShareable && {
      label: t('forwarding:share.menu'),
      description: t('forwarding:share.hint'),
      icon: Contact,
      onPress: shareContact,
    },
    !lead.deleted && {
      label: t(lead.cardImageId && !lead.badgeCode ? 'menu.retakeCard' : 'menu.addCard'),
      icon: Camera,
      onPress: () => navigation.navigate(ROUTES.CARD_RETAKE, {leadId: lead.id}),
    },
    !lead.deleted &&
      lead.cardImageId && {
        label: t(getAddCardPhotoKey(lead)),
        icon: ImagePlus,
        onPress: () => navigation.navigate(ROUTES.CARD_RETAKE, {leadId: lead.id, side: 'back'}),
      },
    // ConversationActions shows the other of the two.
    !lead.deleted && (hasChecklist ? consentAction : colleagueAction),
    actor.isAdmin && {
      label: t('menu.exportData'),
      description: t('menu.exportDataHint'),
      icon: FileDown,
      onPress: () => startExport(),
    },
    !lead.deleted && {
      label: t('menu.delete'),
      description: isDeletable
        ? t('menu.deleteHint', {days: LIMITS.deletedLeadRetentionDays})
        : t('menu.deleteForbidden'),
      icon: Trash2,
      isDestructive: true,
      isDisabled: !isDeletable,
      onPress: () => setSheetName('delete'),
    },
    actor.isAdmin && {
      label: t('menu.erase'),
      description: t('menu.eraseHint'),
      icon: ShieldX,
      isDestructive: true,
      onPress: () => setSheetName('erase'),
    },
  ];

  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton icon={Ellipsis} label={t('more')} onPress={() => setSheetName('menu')} />
      <ActionSheet
        isOpen={sheetName === 'menu'}
        title={name}
        actions={actions}
        onClose={closeSheet}
      />
      <DeleteLeadSheet
        lead={lead}
        isOpen={sheetName === 'delete'}
        onClose={closeSheet}
        onDeleted={() => navigation.goBack()}
      />
      <EraseLeadSheet lead={lead} isOpen={sheetName === 'erase'} onClose={closeSheet} />
      <ForwardSheet leads={[lead]} isOpen={sheetName === 'forward'} onClose={closeSheet} />
      {exportSheet}
    </>
  );
}
