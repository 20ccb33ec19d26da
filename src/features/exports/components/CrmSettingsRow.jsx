import {CRM_PRESETS} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListGroup, ListRow} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import {selectCrmSettings} from '../selectors';

export default function CrmSettingsRow({eventId}) {
  const {t} = useTranslation('exports');
  const navigation = useNavigation();
  const settings = useSelector(selectCrmSettings);

  function describeColumns({columns}) {
    const eventConstants = columns
      .filter(({source}) => source === 'constant')
      .map(({valuesByEventId}) => valuesByEventId?.[eventId])
      .filter(Boolean);
    return [t('crm.columnCount', {count: columns.length}), ...eventConstants].join(' · ');
  }

  const presetNames = Object.values(CRM_PRESETS).map(({name}) => name);
  return (
    <ListGroup>
      <ListRow
        title={settings ? CRM_PRESETS[settings.preset].name : t('crm.choose')}
        subtitle={settings ? describeColumns(settings) : presetNames.join(', ')}
        onPress={() => navigation.navigate(ROUTES.CRM_COLUMNS, {eventId})}
      />
    </ListGroup>
  );
}
