import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFocusedSelector} from '../../../hooks';
import {selectAreLeadsLoading} from '../../../sync';
import {selectOwnCount, selectOwnTarget} from '../selectors';

/** Returns the signed-in member's progress, such as "18 of 25". Returns null without a target. */
export function useOwnProgressText() {
  const {t} = useTranslation('team');
  const target = useSelector(selectOwnTarget);
  const isLoading = useSelector(selectAreLeadsLoading);
  const count = useFocusedSelector(state => target && selectOwnCount(state, target.metric));
  if (!target || isLoading) {
    return null;
  }
  const key = target.metric === 'leads' ? 'ownProgress' : `${target.metric}.progress`;
  return t(key, {value: count ?? 0, count: target.goal});
}
