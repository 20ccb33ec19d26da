import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListGroup, ListRow} from '../../../design-system';
import {Database} from '../../../design-system/icons';
import {useServerData} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {fetchLeadCrmStatus} from '../api';
import {selectCrmSettings} from '../selectors';

function CrmStatus({leadId}) {
  const {t} = useTranslation('exports');
  const {formatDateTime} = useFormatters();
  // The lead is complete without this row, so a failed request shows nothing.
  const {data} = useServerData(useCallback(api => fetchLeadCrmStatus(api, leadId), [leadId]));
  if (!data?.exportedAt) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={Database}
        title={t('crm.status.title')}
        subtitle={t(`crm.status.${data.state}`, {time: formatDateTime(data.exportedAt)})}
      />
    </ListGroup>
  );
}

/** Says when the lead was last exported for the CRM, which only the server knows. */
export default function CrmStatusSection({lead}) {
  const hasCrm = useSelector(state => selectCrmSettings(state) !== null);
  // The key repeats the request for each new version.
  return hasCrm && lead.version > 0 ? <CrmStatus key={lead.version} leadId={lead.id} /> : null;
}
