import {Screen} from '../../../design-system';

export default function SettingsScreen() {
  return <Screen />;
}
