import {Platform} from 'react-native';
import AndroidDateDialog from './AndroidDateDialog';
import IosDateSheet from './IosDateSheet';

/** Presents the system's date picker modally. Dates are `YYYY-MM-DD` strings. */
export default function DatePicker({isOpen, ...pickerProps}) {
  const Picker = Platform.OS === 'android' ? AndroidDateDialog : IosDateSheet;
  return isOpen ? <Picker {...pickerProps} /> : null;
}
