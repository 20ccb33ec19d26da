import {getUnresolvedConflicts} from '@fairjot/domain';
import ConflictCard from './ConflictCard';

export default function ConflictSection({lead}) {
  return getUnresolvedConflicts(lead).map(note => (
    <ConflictCard key={note.id} lead={lead} note={note} />
  ));
}
