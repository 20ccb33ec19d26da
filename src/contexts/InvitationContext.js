import {createContext, useContext} from 'react';

export const InvitationContext = createContext(null);

/**
 * Returns `{invitation, openInvitation, confirmInvitation, closeInvitation}`. `invitation` is null,
 * or `{serverOrigin, inviteCode, isConfirmed}` from a link's arrival until a form has taken it.
 */
export function useInvitation() {
  return useContext(InvitationContext);
}
