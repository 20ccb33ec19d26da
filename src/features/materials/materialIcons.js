import {FileText, Link} from '../../design-system/icons';

export const MATERIAL_ICONS = {document: FileText, link: Link};
