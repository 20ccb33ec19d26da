import {getEmailKey, getFullName} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {OptionRow} from '../../../design-system';
import {useLeadName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {selectEventById} from '../../../sync';

/** A result of the search for `email`, with what tells it from other people at that address. */
export default function LeadMatchRow({match, email, ...props}) {
  const {t} = useTranslation('leads');
  const {formatDateTime} = useFormatters();
  const name = useLeadName()(match);
  const event = useSelector(state => selectEventById(state, match.eventId));
  const hasOtherAddress = getEmailKey(match.email) !== getEmailKey(email);
  const lines = [
    getFullName(match) && match.company,
    [event?.name, formatDateTime(match.createdAt)].filter(Boolean).join(' · '),
    hasOtherAddress &&
      t(match.email ? 'contactSearch.currentAddress' : 'contactSearch.noAddress', {
        email: match.email,
      }),
    match.deleted && t('recentlyDeleted.title'),
  ];
  return (
    <OptionRow
      role="checkbox"
      label={name}
      description={lines.filter(Boolean).join('\n')}
      {...props}
    />
  );
}
