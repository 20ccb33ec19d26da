import {hasReport, listMissingQuestions} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {withLead} from '../../../components';
import {usePlatform} from '../../../contexts';
import {EmptyState, Header, Screen} from '../../../design-system';
import {ClipboardList} from '../../../design-system/icons';
import {selectEventQuestions, selectLeadById} from '../../../sync';
import {NoteSheet} from '../../conversation';
import CopyReportSheet from '../components/CopyReportSheet';
import ReportHeader from '../components/ReportHeader';
import ConsentStage from '../components/stages/ConsentStage';
import MaterialStage from '../components/stages/MaterialStage';
import NextStepStage from '../components/stages/NextStepStage';
import QuestionsStage from '../components/stages/QuestionsStage';
import RatingStage from '../components/stages/RatingStage';
import {useReportStages} from '../hooks/useReportStages';
import {useStageSummary} from '../hooks/useStageSummary';
import {selectLinkedLeads} from '../selectors';

const STAGE_COMPONENTS = {
  questions: QuestionsStage,
  rating: RatingStage,
  nextStep: NextStepStage,
  consent: ConsentStage,
  material: MaterialStage,
};

const findOpenStage = stages => stages.find(stage => !stage.isDone);

function findMissingQuestion(state, lead) {
  return listMissingQuestions(lead.answers, selectEventQuestions(state, lead.eventId))[0];
}

function listCopyTargets(state, lead) {
  return hasReport(lead) ? selectLinkedLeads(state, lead).filter(other => !hasReport(other)) : [];
}

/** Walks through the open stages. Each stage stores its input itself, so leaving loses nothing. */
function ReportScreen({lead, navigation, route}) {
  const {t} = useTranslation('report');
  const {haptics} = usePlatform();
  const store = useStore();
  const stages = useReportStages(lead);
  const getSummary = useStageSummary(lead);
  const [step, setStep] = useState({
    stageName: route.params.stageName ?? findOpenStage(stages)?.name,
    questionId: route.params.questionId,
  });
  const [copyTargets, setCopyTargets] = useState([]);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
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
    setCopyTargets([]);
    // A second tap on Finish during the last save must not close the lead too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function finishReport() {
    // The stage can have saved its input since this render.
    const state = store.getState();
    const savedLead = selectLeadById(state, lead.id) ?? lead;
    const missingQuestion = findMissingQuestion(state, savedLead);
    const targetLeads = listCopyTargets(state, savedLead);
    if (missingQuestion) {
      haptics.playHaptic('warning');
      setStep({stageName: 'questions', questionId: missingQuestion.id, isBlocked: true});
    } else if (targetLeads.length > 0) {
      setCopyTargets(targetLeads);
    } else {
      closeScreen();
    }
  }

  const index = stages.indexOf(stage);
  const previousStage = stages[index - 1];
  const nextStage = findOpenStage(stages.slice(index + 1));
  const showStage = stageName => setStep({stageName});
  const flow = {
    earlierStages: stages.slice(0, index).map(earlierStage => ({
      id: earlierStage.name,
      text: t(`stages.${earlierStage.name}`),
      value: getSummary(earlierStage),
    })),
    renderHeader: ({progress, saveInput}) => (
      <ReportHeader
        lead={lead}
        stages={stages}
        currentStage={stage}
        progress={progress}
        onSelect={async ({name}) => (!saveInput || (await saveInput())) && showStage(name)}
        onAddNote={() => setIsNoteOpen(true)}
      />
    ),
    onBack: previousStage && (() => setStep({stageName: previousStage.name, isReturning: true})),
    onNext: nextStage && (() => showStage(nextStage.name)),
    onSelect: showStage,
    onFinish: finishReport,
  };
  const Stage = STAGE_COMPONENTS[stage.name];

  return (
    <>
      <Stage lead={lead} stage={stage} step={step} flow={flow} />
      <NoteSheet leadId={lead.id} isOpen={isNoteOpen} onClose={() => setIsNoteOpen(false)} />
      <CopyReportSheet lead={lead} targetLeads={copyTargets} onClose={closeScreen} />
    </>
  );
}

export default withLead(ReportScreen);
