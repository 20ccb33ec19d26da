import {Screen} from '../../../design-system';

export default function TeamScreen() {
  return <Screen />;
}
