import {useTranslation} from 'react-i18next';
import {IconButton, ListRow} from '../../../design-system';
import {KeyRound, Trash2} from '../../../design-system/icons';
import {useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';

export default function TokenRow({token: {name, memberId, createdAt, lastUsedAt}, onRevoke}) {
  const {t} = useTranslation('integrations');
  const {formatDate, formatRelativeTime} = useFormatters();
  const getMemberName = useMemberName();
  const origin = `${getMemberName(memberId)} · ${formatDate(createdAt)}`;
  const usage = lastUsedAt ? t('lastUsed', {time: formatRelativeTime(lastUsedAt)}) : t('neverUsed');
  return (
    <ListRow
      icon={KeyRound}
      title={name}
      subtitle={`${usage}\n${origin}`}
      trailing={
        <IconButton
          variant="plain"
          icon={Trash2}
          label={t('revoke.action', {name})}
          onPress={onRevoke}
        />
      }
    />
  );
}
