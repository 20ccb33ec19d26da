import {canDeleteNote} from '@fairjot/domain';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card, Divider, Row, SectionHeader, Text} from '../../../../design-system';
import {selectActor} from '../../../../sync';
import {useConversationChanges} from '../../hooks/useConversationChanges';
import Byline from '../Byline';
import DeleteButton from '../DeleteButton';

const COLLAPSED_NOTE_COUNT = 5;

export default function NotesCard({lead}) {
  const {t} = useTranslation('conversation');
  const actor = useSelector(selectActor);
  const {deleteNote} = useConversationChanges(lead.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const notes = [...lead.notes].reverse();
  const shownNotes = isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT);

  if (notes.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader
        title={t('notes.title')}
        actionLabel={shownNotes.length < notes.length && t('showAll', {total: notes.length})}
        onAction={() => setIsExpanded(true)}
      />
      {shownNotes.map((note, index) => (
        <Fragment key={note.id}>
          {index > 0 && <Divider />}
          <Text selectable>{note.text}</Text>
          <Row>
            <Byline memberId={note.authorId} createdAt={note.createdAt} />
            {canDeleteNote(note, actor) && (
              <DeleteButton kind="note" onDelete={() => deleteNote(note.id)} />
            )}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
