import {IconButton} from '../../../design-system';
import {Star} from '../../../design-system/icons';
import {useLeadActions} from '../hooks/useLeadActions';

/** `color` is the empty star's. Other props go to the IconButton. */
export default function FavoriteButton({lead, color, ...props}) {
  const {toggleFavorite} = useLeadActions();
  return (
    <IconButton
      role="checkbox"
      aria-checked={lead.favorite}
      icon={Star}
      isFilled={lead.favorite}
      color={lead.favorite ? 'star' : color}
      haptic="selection"
      onPress={() => toggleFavorite(lead)}
      {...props}
    />
  );
}
