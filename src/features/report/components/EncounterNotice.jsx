import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {History} from '../../../design-system/icons';
import {useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {selectMemberId} from '../../../sync';
import {useEncounters} from '../hooks/useEncounters';

const MAX_LINE_COUNT = 3;

/** Says when and by whom the lead's address was met at the latest other events. */
export default function EncounterNotice({lead}) {
  const {t} = useTranslation('report');
  const {formatDate} = useFormatters();
  const getMemberName = useMemberName();
  const memberId = useSelector(selectMemberId);
  const lines = useEncounters(lead)
    .slice(0, MAX_LINE_COUNT)
    .map(({eventName, ownerId, createdAt}) =>
      t(ownerId === memberId ? 'encounter.own' : 'encounter.other', {
        name: getMemberName(ownerId),
        event: eventName,
        date: formatDate(createdAt),
      }),
    );

  return lines.length > 0 && <Banner tone="neutral" icon={History} message={lines.join('\n')} />;
}
