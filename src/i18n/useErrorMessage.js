import {LIMITS} from '@fairjot/domain';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

const MEGABYTE = 1024 * 1024;
const ERROR_CODE_PATTERN = /^[A-Z][A-Z_]+$/;

const LIMIT_VALUES = {
  documentMegabytes: LIMITS.documentBytes / MEGABYTE,
  imageMegabytes: LIMITS.imageBytes / MEGABYTE,
  passwordMinLength: LIMITS.passwordMinLength,
  passwordMaxBytes: LIMITS.passwordMaxBytes,
};

/** Rounds up, so that a retry after the named time succeeds. */
function describeWait(t, retryAfterSeconds) {
  if (!retryAfterSeconds) {
    return t('wait.unknown');
  }
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount < 120
    ? t('wait.minutes', {count: minuteCount})
    : t('wait.hours', {count: Math.ceil(minuteCount / 60)});
}

/** Returns `getErrorMessage(errorOrCode)`. An unknown code gets the generic message. */
export function useErrorMessage() {
  const {t} = useTranslation('errors');
  return useCallback(
    errorOrCode => {
      const code = typeof errorOrCode === 'string' ? errorOrCode : errorOrCode?.code;
      const wait = describeWait(t, errorOrCode?.retryAfterSeconds);
      return t([String(code), 'UNKNOWN'], {...LIMIT_VALUES, wait});
    },
    [t],
  );
}

/**
 * Returns `getFieldErrorMessage(fieldError)` for a react-hook-form error. Its `message` is an error
 * code, a 'namespace:key' translation key, or text that is already translated.
 */
export function useFieldErrorMessage() {
  const {t, i18n} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return fieldError => {
    const message = fieldError?.message;
    if (!message) {
      return undefined;
    }
    if (ERROR_CODE_PATTERN.test(message)) {
      return getErrorMessage(message);
    }
    return i18n.exists(message) ? t(message) : message;
  };
}
