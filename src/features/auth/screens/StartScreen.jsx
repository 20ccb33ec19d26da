import {Screen} from '../../../design-system';

export default function StartScreen() {
  return <Screen />;
}
