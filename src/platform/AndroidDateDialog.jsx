import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';
import {formatCalendarDate, parseCalendarDate} from './calendarDates';

/** Android's dialog follows the system's language and color scheme. */
export default function AndroidDateDialog({
  value,
  minimumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  // Reopening the dialog resets its selection, so new callbacks must not rerun the effect below.
  const callbacksRef = useRef(null);
  useEffect(() => {
    callbacksRef.current = {onConfirm, onCancel};
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value) ?? new Date(),
      minimumDate: parseCalendarDate(minimumDate),
      positiveButton: {label: confirmLabel},
      negativeButton: {label: cancelLabel},
      onValueChange: (event, date) => callbacksRef.current.onConfirm(formatCalendarDate(date)),
      onDismiss: () => callbacksRef.current.onCancel(),
      // Without it, a dialog that fails to open would count as open, and ignore the next tap.
      onError: () => callbacksRef.current.onCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, minimumDate, confirmLabel, cancelLabel]);

  return null;
}
