import CircleDot from 'lucide-react-native/icons/circle-dot';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Type from 'lucide-react-native/icons/type';

export const QUESTION_TYPE_ICONS = {
  single: CircleDot,
  multi: ListChecks,
  text: Type,
  yesno: ToggleLeft,
  scale: Gauge,
};
