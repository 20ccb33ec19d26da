import {useEffect, useState} from 'react';
import {durations} from '../tokens/motion';
import Overlay from './Overlay';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet that sizes to its content and scrolls. The scrim, a drag and Android's back button
 * call `onClose`; the sheet closes only when `isOpen` becomes false. `children` mount on opening.
 * `onOpened` is called once the panel has arrived, which is the time to focus an input.
 *
 * The portal renders one commit late, so an input's state must live in a component inside the
 * sheet, or in react-hook-form.
 */
export default function Sheet(props) {
  const {isOpen, onClose} = props;
  // The last open props stay on screen during the exit animation, when the caller's data is gone.
  const [lastOpen, setLastOpen] = useState({props: null, isOpen: false, openCount: 0});
  if (isOpen ? lastOpen.props !== props : lastOpen.isOpen) {
    setLastOpen({
      props: isOpen ? props : lastOpen.props,
      isOpen,
      openCount: lastOpen.openCount + (lastOpen.isOpen ? 0 : 1),
    });
  }

  const isClosing = !isOpen && lastOpen.props !== null;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setLastOpen(last => ({...last, props: null})), durations.medium);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (lastOpen.props === null) {
    return null;
  }
  return (
    <Overlay
      key={lastOpen.openCount}
      isOpen={isOpen}
      label={lastOpen.props.title}
      onClose={onClose}>
      <SheetPanel {...lastOpen.props} isOpen={isOpen} />
    </Overlay>
  );
}
