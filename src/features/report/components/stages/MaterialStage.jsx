import {StepButtons} from '../../../conversation';
import {MailComposer} from '../../../mail';

/** Always the last stage, so sending the mail finishes the report. */
export default function MaterialStage({lead, flow}) {
  return (
    <MailComposer
      lead={lead}
      header={flow.renderHeader({})}
      renderButtons={sendButton => (
        <StepButtons onBack={flow.onBack} onFinish={flow.onFinish}>
          {sendButton}
        </StepButtons>
      )}
      onSent={flow.onFinish}
    />
  );
}
