import {getUnresolvedConflicts} from '@fairjot/domain';
import ConflictCard from './ConflictCard';

export default function ConflictSection({lead}) {
  return getUnresolvedConflicts(lead).map(conflict => (
    <ConflictCard key={conflict.id} lead={lead} conflict={conflict} />
  ));
}
