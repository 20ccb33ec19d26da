import {
  CircleAlert,
  CloudAlert,
  CloudCheck,
  CloudOff,
  CloudUpload,
} from '../../design-system/icons';

export const STATUS_APPEARANCES = {
  failed: {icon: CircleAlert, tone: 'danger'},
  offline: {icon: CloudOff, tone: 'warning'},
  error: {icon: CloudAlert, tone: 'warning'},
  sending: {icon: CloudUpload, tone: 'primary'},
  synced: {icon: CloudCheck, tone: 'success'},
};
