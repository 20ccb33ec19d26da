import {StyleSheet} from 'react-native';
import {Screen, Text} from '../../../../design-system';
import {StepButtons} from '../../../conversation';

/**
 * The frame of a stage, with its content under the thumb. `saveInput` runs before any step away,
 * and stops it by resolving to false.
 */
export default function StageScreen({flow, title, hasInput, saveInput, children}) {
  const createHandler = action =>
    action && (async () => (!saveInput || (await saveInput())) && action());

  return (
    <Screen
      header={flow.renderHeader({saveInput})}
      contentStyle={styles.content}
      footer={
        <StepButtons
          hasInput={hasInput}
          onBack={createHandler(flow.onBack)}
          onNext={createHandler(flow.onNext)}
          onFinish={createHandler(flow.onFinish)}
        />
      }>
      <Text role="heading" aria-live="polite" variant="title">
        {title}
      </Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'flex-end'},
});
