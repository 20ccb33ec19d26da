import {ROUTES} from '../../../navigation/routes';
import ConsentEditorScreen from './ConsentEditorScreen';
import CriteriaEditorScreen from './CriteriaEditorScreen';
import GuideEditorScreen from './GuideEditorScreen';
import GuidePreviewScreen from './GuidePreviewScreen';
import QuestionEditorScreen from './QuestionEditorScreen';

export const guideScreens = [
  {name: ROUTES.GUIDE_EDITOR, component: GuideEditorScreen},
  {name: ROUTES.QUESTION_EDITOR, component: QuestionEditorScreen},
  {name: ROUTES.GUIDE_PREVIEW, component: GuidePreviewScreen},
  {name: ROUTES.CRITERIA_EDITOR, component: CriteriaEditorScreen},
  {name: ROUTES.CONSENT_EDITOR, component: ConsentEditorScreen},
];
