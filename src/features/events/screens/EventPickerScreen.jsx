import {Screen} from '../../../design-system';

export default function EventPickerScreen() {
  return <Screen />;
}
