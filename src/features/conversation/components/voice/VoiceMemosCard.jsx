import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, SectionHeader} from '../../../../design-system';
import {listAttachmentsByNewest} from '../../attachments';
import {useVoicePlayer} from '../../hooks/useVoicePlayer';
import VoiceMemoRow from './VoiceMemoRow';

export default function VoiceMemosCard({lead}) {
  const {t} = useTranslation('conversation');
  const memos = listAttachmentsByNewest(lead, 'voice');
  const {playback, togglePlayback, seekPlayback} = useVoicePlayer(memos);

  if (memos.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title={t('voice.title')} />
      {memos.map((memo, index) => (
        <Fragment key={memo.id}>
          {index > 0 && <Divider />}
          <VoiceMemoRow
            lead={lead}
            memo={memo}
            playback={playback?.memoId === memo.id ? playback : null}
            onToggle={uri => togglePlayback(memo.id, uri)}
            onSeek={(uri, positionMs) => seekPlayback(memo.id, uri, positionMs)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
