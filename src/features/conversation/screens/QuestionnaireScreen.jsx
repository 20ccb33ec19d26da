import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {withLead} from '../../../components';
import {useToast} from '../../../design-system';
import {useLeadName} from '../../../hooks';
import {selectEventQuestions} from '../../../sync';
import Questionnaire from '../components/questionnaire/Questionnaire';
import {useConversationChanges} from '../hooks/useConversationChanges';

function QuestionnaireScreen({lead, navigation, route}) {
  const {t} = useTranslation('conversation');
  const {showSuccess} = useToast();
  const getLeadName = useLeadName();
  const questions = useSelector(state => selectEventQuestions(state, lead.eventId));
  const {saveAnswer} = useConversationChanges(lead.id);

  function closeScreen() {
    // A second tap on Finish during the last save must not close the lead too.
    if (navigation.isFocused()) {
      showSuccess(t('questionnaire.saved'));
      navigation.goBack();
    }
  }

  return (
    <Questionnaire
      title={getLeadName(lead)}
      questions={questions}
      answers={lead.answers}
      version={lead.version}
      initialQuestionId={route.params.questionId}
      onAnswer={saveAnswer}
      onFinish={closeScreen}
    />
  );
}

export default withLead(QuestionnaireScreen);
