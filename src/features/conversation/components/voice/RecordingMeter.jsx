import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, spacing, Text, useTheme} from '../../../../design-system';
import {Mic} from '../../../../design-system/icons';
import {useFormatters} from '../../../../i18n';
import Waveform from './Waveform';

/** The timer and the live input level. `levels` holds the latest percentages, oldest first. */
export default function RecordingMeter({isRecording, durationMs, levels}) {
  const {t} = useTranslation('conversation');
  const {formatDuration} = useFormatters();
  const {tint, text} = useTheme().tones[isRecording ? 'danger' : 'primary'];
  const limit = formatDuration(LIMITS.voiceMemoSeconds);
  return (
    <View style={styles.meter}>
      <View aria-hidden style={[styles.disc, {backgroundColor: tint}]}>
        <Mic size={36} color={text} />
      </View>
      <Text role="heading" aria-live="polite" variant="heading" align="center">
        {t(isRecording ? 'voice.recording' : 'voice.prompt')}
      </Text>
      <View>
        <Text role="timer" variant="display" align="center" style={styles.timer}>
          {formatDuration(durationMs / 1000)}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('voice.limit', {limit})}
        </Text>
      </View>
      <View style={styles.waveform}>
        <Waveform levels={levels} height={64} activeFraction={isRecording ? 1 : 0} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg},
  disc: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  timer: {fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums']},
  waveform: {width: '100%', maxWidth: 280},
});
