import {ROUTES} from '../../../navigation/routes';
import CardRetakeScreen from './CardRetakeScreen';

export const scanScreens = [{name: ROUTES.CARD_RETAKE, component: CardRetakeScreen}];
