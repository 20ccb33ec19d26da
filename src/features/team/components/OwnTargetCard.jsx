import {calculateProgress} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Pressable, ProgressBar, Row, spacing, Text} from '../../../design-system';
import {useFocusedSelector} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectOwnCount, selectOwnTarget} from '../selectors';
import TargetSurface from './TargetSurface';

function OwnProgress({metric, goal}) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const count = useFocusedSelector(state => selectOwnCount(state, metric));
  const {isReached} = calculateProgress(count, goal);
  const title = t(isReached ? 'ownTargetReached' : 'ownTarget');
  const progressText = t(`${metric}.progress`, {value: count, count: goal});
  return (
    <Pressable
      aria-label={`${title}, ${progressText}`}
      pressedScale={0.985}
      onPress={() => navigation.navigate(ROUTES.TEAM)}>
      <TargetSurface isReached={isReached} style={styles.card}>
        <Row isWrapping style={styles.labels}>
          <Text variant="label" color="onPrimary">
            {title}
          </Text>
          <Text variant="label" color="onPrimary">
            {progressText}
          </Text>
        </Row>
        <ProgressBar aria-hidden tone="onPrimary" fraction={count / goal} />
      </TargetSurface>
    </Pressable>
  );
}

/** The signed-in member's progress. It renders nothing without a target. */
export default function OwnTargetCard() {
  const target = useSelector(selectOwnTarget);
  return target && <OwnProgress {...target} />;
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md},
  labels: {justifyContent: 'space-between', rowGap: 0},
});
