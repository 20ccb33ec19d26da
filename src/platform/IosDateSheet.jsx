import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Button, Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatCalendarDate, parseCalendarDate} from './calendarDates';

/** iOS has no date dialog, so its inline calendar sits in a sheet in the system's colors. */
export default function IosDateSheet({
  value,
  minimumDate,
  language,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(() => parseCalendarDate(value) ?? new Date());
  const earliestDate = parseCalendarDate(minimumDate);
  // The calendar clamps what it shows to minimumDate without reporting a change.
  const shownDate = earliestDate > selectedDate ? earliestDate : selectedDate;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        style={[styles.sheet, isDark && styles.darkSheet, {paddingBottom: insets.bottom}]}
        onAccessibilityEscape={onCancel}>
        <View style={styles.actions}>
          <Button title={cancelLabel} onPress={onCancel} />
          <Button title={confirmLabel} onPress={() => onConfirm(formatCalendarDate(shownDate))} />
        </View>
        <DateTimePicker
          mode="date"
          display="inline"
          value={shownDate}
          minimumDate={earliestDate}
          locale={language}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(event, date) => setSelectedDate(date)}
          style={styles.calendar}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.4)'},
  sheet: {
    marginTop: 'auto',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: '#FFFFFF',
  },
  darkSheet: {backgroundColor: '#1C1C1E'},
  actions: {flexDirection: 'row', justifyContent: 'space-between', padding: 12},
  calendar: {alignSelf: 'center'},
});
