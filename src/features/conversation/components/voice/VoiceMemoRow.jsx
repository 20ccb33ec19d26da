import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton, Row, sizes, Text, useTheme} from '../../../../design-system';
import {Pause, Play} from '../../../../design-system/icons';
import {useFormatters} from '../../../../i18n';
import {useAttachmentFile} from '../../hooks/useAttachmentFile';
import Byline from '../Byline';
import DeleteAttachmentButton from '../DeleteAttachmentButton';
import FileNotice from '../FileNotice';
import SeekBar from './SeekBar';

/** `playback` is null unless this memo is playing or paused. */
export default function VoiceMemoRow({lead, memo, playback, onToggle, onSeek}) {
  const {t} = useTranslation('conversation');
  const {colors} = useTheme();
  const {formatDuration} = useFormatters();
  const file = useAttachmentFile(lead, memo);
  return (
    <>
      <Row gap="md">
        {file.status === 'loading' ? (
          <ActivityIndicator
            aria-label={t('loading')}
            color={colors.primaryText}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            isRound
            isFilled
            variant="filled"
            icon={playback?.isPlaying ? Pause : Play}
            label={t(playback?.isPlaying ? 'voice.pause' : 'voice.play')}
            isDisabled={!file.uri}
            onPress={() => onToggle(file.uri)}
          />
        )}
        <SeekBar
          levels={memo.levels}
          positionMs={playback?.positionMs ?? 0}
          durationMs={memo.durationSec * 1000}
          isDisabled={!file.uri}
          onSeek={positionMs => onSeek(file.uri, positionMs)}
        />
        <Text variant="label" color="textSecondary" style={styles.time}>
          {formatDuration(playback ? playback.positionMs / 1000 : memo.durationSec)}
        </Text>
      </Row>
      <FileNotice mediaId={memo.id} file={file} />
      <Row>
        <Byline memberId={memo.createdBy} createdAt={memo.createdAt} />
        <DeleteAttachmentButton lead={lead} attachment={memo} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {width: sizes.touchTarget, height: sizes.touchTarget},
  time: {fontVariant: ['tabular-nums']},
});
