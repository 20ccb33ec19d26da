import {useNavigation} from '@react-navigation/native';
import {useEffect, useReducer, useRef} from 'react';
import {useSelector} from 'react-redux';

/** Like `useSelector`, but keeps the last result without running `selector` in a hidden screen. */
export function useFocusedSelector(selector) {
  const navigation = useNavigation();
  const resultRef = useRef(null);
  // useIsFocused would also render on blur, which delays the screen that opens.
  const [, renderAgain] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => navigation.addListener('focus', renderAgain), [navigation]);

  return useSelector(state => {
    if (navigation.isFocused() || resultRef.current === null) {
      resultRef.current = {value: selector(state)};
    }
    return resultRef.current.value;
  });
}
