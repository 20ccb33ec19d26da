import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

export const STATUS_APPEARANCES = {
  failed: {icon: CircleAlert, tone: 'danger'},
  offline: {icon: CloudOff, tone: 'warning'},
  error: {icon: CloudAlert, tone: 'warning'},
  sending: {icon: CloudUpload, tone: 'primary'},
  synced: {icon: CloudCheck, tone: 'success'},
};
