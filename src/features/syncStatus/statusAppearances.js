import {
  CircleAlert,
  CloudAlert,
  CloudCheck,
  CloudOff,
  CloudUpload,
  Database,
  History,
  Server,
  Smartphone,
} from '../../design-system/icons';

export const STATUS_APPEARANCES = {
  appOutdated: {icon: Smartphone, tone: 'warning'},
  serverOutdated: {icon: Server, tone: 'warning'},
  failed: {icon: CircleAlert, tone: 'danger'},
  offline: {icon: CloudOff, tone: 'warning'},
  storageFull: {icon: Database, tone: 'warning'},
  error: {icon: CloudAlert, tone: 'warning'},
  restored: {icon: History, tone: 'warning'},
  sending: {icon: CloudUpload, tone: 'neutral'},
  synced: {icon: CloudCheck, tone: 'success'},
};
