import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, Header} from '../../../design-system';
import {Eye} from '../../../design-system/icons';
import {selectEventQuestions} from '../../../sync';
import {Questionnaire} from '../../conversation';

/** The members' questionnaire, with answers that stay in memory. */
export default function GuidePreviewScreen({navigation, route}) {
  const {t} = useTranslation('guide');
  const questions = useSelector(state => selectEventQuestions(state, route.params.eventId));
  const [answers, setAnswers] = useState([]);

  async function storeAnswer(answer) {
    setAnswers(currentAnswers => {
      const otherAnswers = currentAnswers.filter(other => other.questionId !== answer.questionId);
      return answer.value === null ? otherAnswers : [...otherAnswers, answer];
    });
    return true;
  }

  return (
    <Questionnaire
      renderHeader={() => <Header leading="close" title={t('preview.title')} />}
      notice={<Banner tone="neutral" icon={Eye} message={t('preview.notice')} />}
      questions={questions}
      answers={answers}
      onAnswer={storeAnswer}
      onFinish={navigation.goBack}
    />
  );
}
