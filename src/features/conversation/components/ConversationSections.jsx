import ConsentStatusCard from './consent/ConsentStatusCard';
import SignatureCards from './drawing/SignatureCards';
import ImagesCard from './images/ImagesCard';
import NotesCard from './notes/NotesCard';
import QuestionnaireCard from './questionnaire/QuestionnaireCard';
import RatingCard from './RatingCard';
import VoiceMemosCard from './voice/VoiceMemosCard';

export default function ConversationSections({lead}) {
  return (
    <>
      <RatingCard lead={lead} />
      <QuestionnaireCard lead={lead} />
      <NotesCard lead={lead} />
      <VoiceMemosCard lead={lead} />
      <ImagesCard lead={lead} kind="photo" />
      <ImagesCard lead={lead} kind="sketch" />
      <ConsentStatusCard lead={lead} />
      <SignatureCards lead={lead} />
    </>
  );
}
