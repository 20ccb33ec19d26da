import {readAnswers} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {withLead} from '../../../components';
import {usePlatform} from '../../../contexts';
import {EmptyState, Header, Screen} from '../../../design-system';
import {ClipboardList} from '../../../design-system/icons';
import {selectEventQuestions, selectLeadById} from '../../../sync';
import ReportHeader from '../components/ReportHeader';
import ConsentStage from '../components/stages/ConsentStage';
import MaterialStage from '../components/stages/MaterialStage';
import NextStepStage from '../components/stages/NextStepStage';
import QuestionsStage from '../components/stages/QuestionsStage';
import RatingStage from '../components/stages/RatingStage';
import {useReportStages} from '../hooks/useReportStages';

const STAGE_COMPONENTS = {
  questions: QuestionsStage,
  rating: RatingStage,
  nextStep: NextStepStage,
  consent: ConsentStage,
  material: MaterialStage,
};

const findOpenStage = stages => stages.find(stage => !stage.isDone);

/** Reads the store, because a stage can have saved an answer since the last render. */
function findMissingQuestion(state, leadId) {
  const lead = selectLeadById(state, leadId);
  const questions = lead ? selectEventQuestions(state, lead.eventId) : [];
  return readAnswers(lead?.answers ?? [], questions).missingQuestions[0];
}

/** Walks through the open stages. Each stage stores its input itself, so leaving loses nothing. */
function ReportScreen({lead, navigation, route}) {
  const {t} = useTranslation('report');
  const {haptics} = usePlatform();
  const store = useStore();
  const stages = useReportStages(lead);
  const [step, setStep] = useState({
    stageName: route.params.stageName ?? findOpenStage(stages)?.name,
    questionId: route.params.questionId,
  });
  // An admin can remove the current stage while the report is open.
  const stage = stages.find(({name}) => name === step.stageName) ?? stages[0];

  if (!stage) {
    return (
      <Screen header={<Header leading="close" />}>
        <EmptyState icon={ClipboardList} title={t('emptyTitle')} message={t('emptyMessage')} />
      </Screen>
    );
  }

  function closeScreen() {
    // A second tap on Finish during the last save must not close the lead too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function finishReport() {
    const missingQuestion = findMissingQuestion(store.getState(), lead.id);
    if (missingQuestion) {
      haptics.playHaptic('warning');
      setStep({stageName: 'questions', questionId: missingQuestion.id, isBlocked: true});
    } else {
      closeScreen();
    }
  }

  const index = stages.indexOf(stage);
  const previousStage = stages[index - 1];
  const nextStage = findOpenStage(stages.slice(index + 1));
  const flow = {
    renderHeader: ({progress, saveInput}) => (
      <ReportHeader
        lead={lead}
        stages={stages}
        currentStage={stage}
        progress={progress}
        onSelect={async ({name}) =>
          (!saveInput || (await saveInput())) && setStep({stageName: name})
        }
      />
    ),
    onBack: previousStage && (() => setStep({stageName: previousStage.name, isReturning: true})),
    onNext: nextStage && (() => setStep({stageName: nextStage.name})),
    onFinish: finishReport,
  };
  const Stage = STAGE_COMPONENTS[stage.name];

  return <Stage lead={lead} stage={stage} step={step} flow={flow} />;
}

export default withLead(ReportScreen);
