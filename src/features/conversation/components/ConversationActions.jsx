import {LIMITS} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionSheet, spacing} from '../../../design-system';
import {
  Camera,
  Images,
  Mic,
  PenTool,
  Signature,
  StickyNote,
  UserPlus,
} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {usePhotoImport} from '../hooks/usePhotoImport';
import ConversationButton from './ConversationButton';
import NoteSheet from './notes/NoteSheet';

/** Without the report's checklist, which has a row for it, the last action asks for consent. */
export default function ConversationActions({lead, hasChecklist}) {
  const {t} = useTranslation('conversation');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const {isImporting, importFromGallery, permissionSheet} = usePhotoImport(lead.id);
  const closeSheet = () => setOpenSheet(null);
  const openScreen = routeName => navigation.navigate(routeName, {leadId: lead.id});

  return (
    <View style={styles.actions}>
      <ConversationButton
        icon={StickyNote}
        label={t('actions.note')}
        onPress={() => setOpenSheet('note')}
      />
      <ConversationButton
        icon={Mic}
        label={t('actions.voice')}
        onPress={() => openScreen(ROUTES.VOICE_MEMO)}
      />
      <ConversationButton
        icon={Camera}
        label={t('actions.photo')}
        isBusy={isImporting}
        onPress={() => setOpenSheet('photo')}
      />
      <ConversationButton
        icon={PenTool}
        label={t('actions.sketch')}
        onPress={() => openScreen(ROUTES.SKETCH)}
      />
      {hasChecklist ? (
        <ConversationButton
          icon={UserPlus}
          label={t('report:colleague.action')}
          accessibleLabel={t('report:colleague.title')}
          onPress={() => openScreen(ROUTES.COLLEAGUE_SCAN)}
        />
      ) : (
        <ConversationButton
          icon={Signature}
          label={t('report:stages.consent')}
          accessibleLabel={t('report:consent.menu')}
          onPress={() => openScreen(ROUTES.SIGNATURE)}
        />
      )}

      <NoteSheet leadId={lead.id} isOpen={openSheet === 'note'} onClose={closeSheet} />
      <ActionSheet
        isOpen={openSheet === 'photo'}
        title={t('photos.add')}
        actions={[
          {icon: Camera, label: t('photos.take'), onPress: () => openScreen(ROUTES.PHOTO_CAPTURE)},
          {
            icon: Images,
            label: t('photos.pick'),
            description: t('photos.pickLimit', {limit: LIMITS.photosPerSelection}),
            onPress: importFromGallery,
          },
        ]}
        onClose={closeSheet}
      />
      {permissionSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginHorizontal: -spacing.xs, paddingVertical: spacing.xxs},
});
