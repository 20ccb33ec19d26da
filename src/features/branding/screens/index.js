import {ROUTES} from '../../../navigation/routes';
import BrandingScreen from './BrandingScreen';

export const brandingScreens = [{name: ROUTES.BRANDING, component: BrandingScreen}];
