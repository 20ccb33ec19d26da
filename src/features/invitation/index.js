export {default as InvitationSheet} from './InvitationSheet';
