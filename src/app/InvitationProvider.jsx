import {useEffect, useMemo, useState} from 'react';
import {parseInvitation} from '../api/invitationLinks';
import {InvitationContext, usePlatform} from '../contexts';

/** Holds an opened invitation above the screens, which a sign-out replaces. */
export default function InvitationProvider({children}) {
  const {links} = usePlatform();
  const [invitation, setInvitation] = useState(null);

  useEffect(
    () => links.subscribe(url => setInvitation(current => parseInvitation(url) ?? current)),
    [links],
  );

  const value = useMemo(
    () => ({
      invitation,
      openInvitation: setInvitation,
      confirmInvitation: () => setInvitation({...invitation, isConfirmed: true}),
      closeInvitation: () => setInvitation(null),
    }),
    [invitation],
  );
  return <InvitationContext value={value}>{children}</InvitationContext>;
}
