import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState, spacing} from '../../../design-system';
import {CircleCheck, SearchX} from '../../../design-system/icons';

/** An empty list is a success if `isReviewDone`: the "To review" filter has run out of scans. */
export default function NoMatchingLeads({isReviewDone, onShowAll}) {
  const {t} = useTranslation('leads');
  const content = isReviewDone
    ? {tone: 'success', icon: CircleCheck, title: t('list.reviewDoneTitle')}
    : {icon: SearchX, title: t('list.noResultsTitle'), message: t('list.noResultsMessage')};
  return (
    <EmptyState
      {...content}
      action={{label: t('list.showAll'), variant: 'secondary', onPress: onShowAll}}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({state: {paddingTop: spacing.xxxl}});
