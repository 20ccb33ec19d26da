export {saveTeamFields} from './api';
export {default as AccountMenuButton} from './components/AccountMenuButton';
export {default as SettingsForm} from './components/SettingsForm';
