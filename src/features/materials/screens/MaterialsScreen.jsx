import {Screen} from '../../../design-system';

export default function MaterialsScreen() {
  return <Screen />;
}
