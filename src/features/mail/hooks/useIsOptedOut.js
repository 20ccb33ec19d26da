import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsOnline, useSession} from '../../../sync';
import {fetchIsOptedOut} from '../api';
import {selectMailsToAddress} from '../selectors';

/** Tells whether the lead's address is known to have opted out. */
export function useIsOptedOut(lead) {
  const session = useSession();
  const isOnline = useSelector(selectIsOnline);
  const mails = useSelector(state => selectMailsToAddress(state, lead));
  const [optedOutEmail, setOptedOutEmail] = useState(null);
  const {email} = lead;

  useEffect(() => {
    if (isOnline && email) {
      fetchIsOptedOut(session, email).then(
        isOptedOut => isOptedOut && setOptedOutEmail(email),
        // The server checks again before it sends, and the history then shows the reason.
        () => {},
      );
    }
  }, [session, isOnline, email]);

  return optedOutEmail === email || mails.some(mail => mail.error === 'OPTED_OUT');
}
