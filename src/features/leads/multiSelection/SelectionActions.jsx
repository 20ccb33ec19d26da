import {MAX_SELECTED_LEADS} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Banner,
  MAX_COMPACT_FONT_SCALE,
  Pressable,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  useTheme,
} from '../../../design-system';
import {Forward, Send, UserPlus} from '../../../design-system/icons';
import {AssignSheet} from '../../followUps';
import {ForwardSheet, selectCanForward} from '../../forwarding';
import {BulkMailSheet} from '../../mail';
import {useCheckedLeads} from './useCheckedLeads';

function ActionButton({icon: Icon, label, ...props}) {
  const {colors} = useTheme();
  return (
    <Pressable style={[styles.button, {backgroundColor: colors.neutralTint}]} {...props}>
      <Icon size={20} color={colors.textPrimary} />
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The footer of a list while leads are being selected. A saved action ends the selection. */
export default function SelectionActions({eventId, selection: {checkedIds, endSelection}}) {
  const {t} = useTranslation('forwarding');
  const canForward = useSelector(selectCanForward);
  const leads = useCheckedLeads(eventId, checkedIds);
  const [sheetName, setSheetName] = useState(null);
  const isOverLimit = leads.length > MAX_SELECTED_LEADS;

  const getButtonProps = name => ({
    label: t(`selection.actions.${name}`),
    isDisabled: leads.length === 0 || isOverLimit,
    onPress: () => setSheetName(name),
  });
  const getSheetProps = name => ({
    leads,
    isOpen: sheetName === name,
    onClose: () => setSheetName(null),
    onSaved: endSelection,
  });
  if (sheetName && leads.length === 0) {
    setSheetName(null);
  }

  return (
    <>
      {isOverLimit && <Banner message={t('selection.overLimit', {maxCount: MAX_SELECTED_LEADS})} />}
      <Row style={styles.row}>
        {canForward && <ActionButton icon={Forward} {...getButtonProps('forward')} />}
        <ActionButton icon={UserPlus} {...getButtonProps('assign')} />
        <ActionButton icon={Send} {...getButtonProps('mail')} />
      </Row>
      {leads.length > 0 && (
        <>
          <ForwardSheet {...getSheetProps('forward')} />
          <AssignSheet {...getSheetProps('assign')} />
          <BulkMailSheet {...getSheetProps('mail')} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  button: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
