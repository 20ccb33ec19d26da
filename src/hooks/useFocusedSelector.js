import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useSelector} from 'react-redux';

/** Like `useSelector`, but keeps the last result without running `selector` in a hidden screen. */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  const resultRef = useRef(null);
  return useSelector(state => {
    if (isFocused || resultRef.current === null) {
      resultRef.current = {value: selector(state)};
    }
    return resultRef.current.value;
  });
}
