import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState, spacing} from '../../../design-system';
import {CircleCheck, SearchX} from '../../../design-system/icons';

/** An empty list is a success if the count of the selected tile, `completedTile`, has reached 0. */
export default function NoMatchingLeads({completedTile, onShowAll}) {
  const {t} = useTranslation('leads');
  const content = completedTile
    ? {tone: 'success', icon: CircleCheck, title: t(`list.doneTitles.${completedTile}`)}
    : {icon: SearchX, title: t('list.noResultsTitle'), message: t('list.noResultsMessage')};
  return (
    <EmptyState
      {...content}
      action={onShowAll && {label: t('list.showAll'), variant: 'secondary', onPress: onShowAll}}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({state: {paddingTop: spacing.xxxl}});
