import {useTranslation} from 'react-i18next';
import {useSaveChange} from '../../hooks';

/** Returns `resolveValues(earlierValues, 'keep' | 'restore')`, which confirms with a toast. */
export function useResolution(lead) {
  const {t} = useTranslation();
  const saveChange = useSaveChange();

  return (earlierValues, resolution) =>
    saveChange(
      earlierValues.map(({id: earlierValueId, value: shownValue}) => ({
        op: 'earlierValue.resolve',
        leadId: lead.id,
        version: lead.version,
        payload: {earlierValueId, shownValue, resolution},
      })),
      t('saved'),
    );
}
