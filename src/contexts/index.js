export {AuthContext, useAuth} from './AuthContext';
export {PlatformContext, usePlatform} from './PlatformContext';
export {PreferencesContext, usePreferences} from './PreferencesContext';
