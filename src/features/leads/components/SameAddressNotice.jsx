import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../design-system';
import {Users} from '../../../design-system/icons';
import {useSession} from '../../../sync';
import {searchByEmail} from '../api';

/** Says how many other leads of any event have the lead's address. */
export default function SameAddressNotice({lead: {id, email}, onPress}) {
  const {t} = useTranslation('leads');
  const {api} = useSession();
  const [search, setSearch] = useState({status: 'pending'});

  useEffect(() => {
    searchByEmail(api, email).then(
      ({matches}) =>
        setSearch({status: 'done', count: matches.filter(match => match.id !== id).length}),
      () => setSearch({status: 'failed'}),
    );
  }, [api, id, email]);

  const {status, count} = search;
  if (status === 'pending') {
    return <Banner tone="neutral" icon={Users} message={t('erasure.checking')} />;
  }
  if (count === 0) {
    return <Banner tone="neutral" icon={Users} message={t('erasure.noOthers')} />;
  }
  const message = status === 'failed' ? t('erasure.checkFailed') : t('erasure.others', {count});
  return <Banner icon={Users} message={message} onPress={onPress} />;
}
