import {useState} from 'react';

/** Returns the width of the view that gets `onLayout`. It is 0 until the first layout. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  // A hidden tab reports the width 0.
  const onLayout = ({nativeEvent: {layout}}) => setWidth(current => layout.width || current);
  return {width, onLayout};
}
