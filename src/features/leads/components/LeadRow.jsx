import {memo, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {GroupedRowSurface} from '../../../components';
import {Pressable, spacing, SwipeRow, useTheme} from '../../../design-system';
import {LeadSelectionContext} from '../LeadSelectionContext';
import LeadRowContent from './LeadRowContent';

const CHECKBOX_PROPS = {role: 'checkbox', haptic: 'selection', isRepeatable: true};

/**
 * The functions take the lead. `isChecked` is undefined while the selection is off. Other props go
 * to LeadRowContent.
 */
function LeadRow({
  lead,
  isFirst,
  isLast,
  getSwipeActions,
  isChecked,
  onOpen,
  onToggle,
  ...contentProps
}) {
  const {colors} = useTheme();
  const isSelected = useContext(LeadSelectionContext)?.leadId === lead.id;
  const isSelecting = isChecked !== undefined;
  const highlightColor = isSelecting ? colors.primaryTintSubtle : colors.neutralTint;
  return (
    <SwipeRow
      itemId={lead.id}
      actions={isSelecting ? [] : getSwipeActions(lead)}
      style={styles.row}>
      {isRevealed => (
        <GroupedRowSurface
          isFirst={isFirst}
          isLast={isLast}
          style={(isChecked ?? isSelected) && {backgroundColor: highlightColor}}>
          <Pressable
            pressedScale={0.99}
            isDisabled={isRevealed}
            disabledOpacity={1}
            {...(isSelecting && {...CHECKBOX_PROPS, 'aria-checked': isChecked})}
            onPress={() => (isSelecting ? onToggle(lead) : onOpen(lead))}
            onLongPress={() => onToggle(lead)}
            style={styles.content}>
            <LeadRowContent lead={lead} isChecked={isChecked} {...contentProps} />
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
