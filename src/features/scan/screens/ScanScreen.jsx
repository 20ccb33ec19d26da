import {Screen} from '../../../design-system';

export default function ScanScreen() {
  return <Screen />;
}
