import {memo, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {GroupedRowSurface} from '../../../components';
import {Pressable, spacing, SwipeRow, useTheme} from '../../../design-system';
import {LeadSelectionContext} from '../LeadSelectionContext';
import LeadRowContent from './LeadRowContent';

/** The functions take the lead. Other props go to LeadRowContent. */
function LeadRow({lead, isFirst, isLast, getSwipeActions, onOpen, ...contentProps}) {
  const {colors} = useTheme();
  const isSelected = useContext(LeadSelectionContext)?.leadId === lead.id;
  return (
    <SwipeRow itemId={lead.id} actions={getSwipeActions(lead)} style={styles.row}>
      {isRevealed => (
        <GroupedRowSurface
          isFirst={isFirst}
          isLast={isLast}
          style={isSelected && {backgroundColor: colors.neutralTint}}>
          <Pressable
            pressedScale={0.99}
            isDisabled={isRevealed}
            disabledOpacity={1}
            onPress={() => onOpen(lead)}
            style={styles.content}>
            <LeadRowContent lead={lead} {...contentProps} />
          </Pressable>
        </GroupedRowSurface>
      )}
    </SwipeRow>
  );
}

export default memo(LeadRow);

const styles = StyleSheet.create({
  row: {marginHorizontal: spacing.lg},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
