import {abbreviateBadgeCode, getDisplayName} from '@fairjot/domain';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns `getLeadName(lead)`, which also names a scan without a name or company. */
export function useLeadName() {
  const {t} = useTranslation('leads');
  return useCallback(
    lead =>
      getDisplayName(lead) ||
      lead.email ||
      (lead.badgeCode
        ? t('badge.name', {code: abbreviateBadgeCode(lead.badgeCode)})
        : t('unnamedLead')),
    [t],
  );
}
