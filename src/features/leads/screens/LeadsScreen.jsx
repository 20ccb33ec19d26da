import {Screen} from '../../../design-system';

export default function LeadsScreen() {
  return <Screen />;
}
