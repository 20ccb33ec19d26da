import {useEffect, useEffectEvent} from 'react';
import {useInvitation} from '../../contexts';

/** Passes a confirmed invitation that satisfies `canAccept` to `onAccept`, once. */
export function useConfirmedInvitation(canAccept, onAccept) {
  const {invitation, closeInvitation} = useInvitation();
  const acceptedInvitation = invitation?.isConfirmed && canAccept(invitation) ? invitation : null;
  const acceptInvitation = useEffectEvent(() => {
    closeInvitation();
    onAccept(acceptedInvitation);
  });
  useEffect(() => {
    if (acceptedInvitation) {
      acceptInvitation();
    }
  }, [acceptedInvitation]);
}
