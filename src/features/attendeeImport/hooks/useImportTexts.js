import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useErrorMessage, useFormatters} from '../../../i18n';

/** Returns `t` of the feature's namespace, and the texts that its screens share. */
export function useImportTexts() {
  const {t, i18n} = useTranslation('attendeeImport');
  const {formatFileSize, formatNumber} = useFormatters();
  const getGeneralErrorMessage = useErrorMessage();
  const limits = {
    maxSize: formatFileSize(ATTENDEE_LIMITS.fileBytes),
    maxRowCount: formatNumber(ATTENDEE_LIMITS.rowCount),
    maxColumnCount: ATTENDEE_LIMITS.columnCount,
  };
  const isFileError = ({code}) => i18n.exists(`attendeeImport:fileErrors.${code}`);
  return {
    t,
    limits,
    isFileError,
    getFieldLabel: field => t([`fields.${field}`, `common:fields.${field}`]),
    getErrorMessage: error =>
      isFileError(error)
        ? t(`fileErrors.${error.code}`, {...limits, rowNumber: error.field?.split('.')[1]})
        : getGeneralErrorMessage(error),
  };
}
