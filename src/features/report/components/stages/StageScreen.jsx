import {Screen, Text} from '../../../../design-system';
import {RecentAnswers, StepButtons} from '../../../conversation';

/**
 * The frame of a stage, with its content under the thumb. `saveInput` runs before any step away,
 * and stops it by resolving to false.
 */
export default function StageScreen({flow, title, hasInput, saveInput, children}) {
  const createHandler = action =>
    action && (async name => (!saveInput || (await saveInput())) && action(name));

  return (
    <Screen
      header={flow.renderHeader({saveInput})}
      footer={
        <StepButtons
          hasInput={hasInput}
          onBack={createHandler(flow.onBack)}
          onNext={createHandler(flow.onNext)}
          onFinish={createHandler(flow.onFinish)}
        />
      }>
      <RecentAnswers items={flow.earlierStages} onSelect={createHandler(flow.onSelect)} />
      <Text role="heading" aria-live="polite" variant="title">
        {title}
      </Text>
      {children}
    </Screen>
  );
}
