import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, spacing} from '../../../design-system';
import {ChevronDown, ChevronUp} from '../../../design-system/icons';
import {selectMemberId} from '../../../sync';

const MAX_UNCOLLAPSED_ROW_COUNT = 8;
const LEADING_ROW_COUNT = 5;

/**
 * Shortens a long result of `rankMembers` to its leaders and the signed-in member, with a button
 * that shows the rest. `renderRows` receives the visible rows.
 */
export default function CollapsibleRows({rows, renderRows}) {
  const {t} = useTranslation('team');
  const memberId = useSelector(selectMemberId);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const isAlwaysVisible = (row, index) => index < LEADING_ROW_COUNT || row.member?.id === memberId;
  const memberCount = rows.filter(row => row.member).length;
  return (
    <>
      {renderRows(isCollapsible && !isExpanded ? rows.filter(isAlwaysVisible) : rows)}
      {isCollapsible && (
        <Button
          variant="text"
          size="small"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={isExpanded ? t('showFewer') : t('showAll', {count: memberCount})}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {marginVertical: -spacing.sm},
});
