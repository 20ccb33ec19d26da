import {useTranslation} from 'react-i18next';
import {Banner} from '../design-system';

/** Says which leads an action on several leads leaves out. `counts` is a plan's `skippedCounts`. */
export default function SkippedLeadsNotice({counts}) {
  const {t} = useTranslation('forwarding');
  const lines = Object.entries(counts).map(
    ([reason, count]) => `• ${t(`skipped.${reason}`, {count})}`,
  );
  return (
    lines.length > 0 && (
      <Banner tone="neutral" message={[t('skipped.title'), ...lines].join('\n')} />
    )
  );
}
