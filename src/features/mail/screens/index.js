import {ROUTES} from '../../../navigation/routes';
import MailFooterScreen from './MailFooterScreen';
import MailTemplateEditorScreen from './MailTemplateEditorScreen';
import MailTemplatesScreen from './MailTemplatesScreen';
import SendMaterialScreen from './SendMaterialScreen';

export const mailScreens = [
  {name: ROUTES.SEND_MATERIAL, component: SendMaterialScreen},
  {name: ROUTES.MAIL_TEMPLATES, component: MailTemplatesScreen},
  {name: ROUTES.MAIL_TEMPLATE_EDITOR, component: MailTemplateEditorScreen},
  {name: ROUTES.MAIL_FOOTER, component: MailFooterScreen},
];
