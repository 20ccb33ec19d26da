import {CircleDot, Gauge, ListChecks, ToggleLeft, Type} from '../../design-system/icons';

export const QUESTION_TYPE_ICONS = {
  single: CircleDot,
  multi: ListChecks,
  text: Type,
  yesno: ToggleLeft,
  scale: Gauge,
};
