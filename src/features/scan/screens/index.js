import {ROUTES} from '../../../navigation/routes';
import CardRetakeScreen from './CardRetakeScreen';
import ColleagueScanScreen from './ColleagueScanScreen';

export const scanScreens = [
  {name: ROUTES.CARD_RETAKE, component: CardRetakeScreen},
  {name: ROUTES.COLLEAGUE_SCAN, component: ColleagueScanScreen},
];
