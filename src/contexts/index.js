export {AuthContext, useAuth} from './AuthContext';
export {InvitationContext, useInvitation} from './InvitationContext';
export {PlatformContext, usePlatform} from './PlatformContext';
export {PreferencesContext, usePreferences} from './PreferencesContext';
export {ServerChoiceContext, useServerChoice} from './ServerChoiceContext';
