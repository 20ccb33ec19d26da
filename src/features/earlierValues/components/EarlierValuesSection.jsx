import {getFieldValue, listEarlierValues} from '@fairjot/domain';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, SectionHeader} from '../../../design-system';
import {useFieldFormatter} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {useResolution} from '../useResolution';
import ValueRow from './ValueRow';

/** Lists the restorable values that no longer ask for a choice. */
export default function EarlierValuesSection({lead}) {
  const {t} = useTranslation('earlierValues');
  const {formatDateTime} = useFormatters();
  const {getFieldLabel, formatFieldValue} = useFieldFormatter();
  const resolveValues = useResolution(lead);
  const earlierValues = listEarlierValues(lead).filter(({isOpen}) => !isOpen);
  if (earlierValues.length === 0) {
    return null;
  }

  return (
    <Card>
      <SectionHeader title={t('title')} />
      {earlierValues.map((earlierValue, index) => {
        const {id, field, value, reason, createdAt} = earlierValue;
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <ValueRow
              caption={getFieldLabel(field, value, getFieldValue(lead, field))}
              value={formatFieldValue(field, value)}
              detail={`${t(`reasons.${reason}`)} · ${formatDateTime(createdAt)}`}
              actionLabel={t('restore')}
              onChoose={() => resolveValues([earlierValue], 'restore')}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
