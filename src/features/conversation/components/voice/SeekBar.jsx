import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../../../design-system';
import {useFormatters} from '../../../../i18n';
import {resampleLevels} from '../../levels';
import Waveform from './Waveform';

const POINTS_PER_BAR = 6;
const ACCESSIBILITY_STEP_FRACTION = 0.1;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const clampFraction = fraction => Math.min(Math.max(fraction, 0), 1);

/** A waveform that seeks on a tap or at the end of a drag. `onSeek` receives milliseconds. */
export default function SeekBar({levels, positionMs, durationMs, isDisabled, onSeek}) {
  const {t} = useTranslation('conversation');
  const {formatDuration} = useFormatters();
  const [width, setWidth] = useState(0);
  const [dragFraction, setDragFraction] = useState(null);
  const playedFraction = durationMs > 0 ? clampFraction(positionMs / durationMs) : 0;
  const getTouchFraction = event => clampFraction(event.nativeEvent.locationX / width);

  function seekToFraction(fraction) {
    setDragFraction(null);
    onSeek(Math.round(clampFraction(fraction) * durationMs));
  }

  function handleAccessibilityAction({nativeEvent}) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    if (!isDisabled) {
      seekToFraction(playedFraction + direction * ACCESSIBILITY_STEP_FRACTION);
    }
  }

  return (
    <View
      accessible
      // On iOS, role="slider" lacks the trait that enables VoiceOver's increment gestures.
      accessibilityRole="adjustable"
      aria-label={t('voice.position')}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(playedFraction * 100)}
      aria-valuetext={formatDuration(positionMs / 1000)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderMove={event => setDragFraction(getTouchFraction(event))}
      onResponderRelease={event => seekToFraction(getTouchFraction(event))}
      onResponderTerminate={() => setDragFraction(null)}
      style={styles.bar}>
      <Waveform
        levels={resampleLevels(levels, Math.floor(width / POINTS_PER_BAR))}
        height={28}
        activeFraction={dragFraction ?? playedFraction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 1, height: sizes.touchTarget, justifyContent: 'center'},
});
