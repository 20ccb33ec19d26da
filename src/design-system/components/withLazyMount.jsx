import {useState} from 'react';

/** Mounts `SheetComponent` when `isOpen` is first true, so its hooks do not delay its screen. */
export default function withLazyMount(SheetComponent) {
  return function LazySheet(props) {
    const [isMounted, setIsMounted] = useState(false);
    if (props.isOpen && !isMounted) {
      setIsMounted(true);
    }
    return isMounted && <SheetComponent {...props} />;
  };
}
