import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';

export const MATERIAL_ICONS = {document: FileText, link: Link};
