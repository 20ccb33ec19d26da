import {useState} from 'react';

/** Mounts a sheet's component anew on each opening, and not at all before the first one. */
export function withFreshState(SheetComponent) {
  return function FreshSheet(props) {
    const {isOpen} = props;
    const [opening, setOpening] = useState({isOpen: false, count: 0});
    if (isOpen !== opening.isOpen) {
      setOpening({isOpen, count: opening.count + Number(isOpen)});
    }
    return opening.count > 0 && <SheetComponent key={opening.count} {...props} />;
  };
}
