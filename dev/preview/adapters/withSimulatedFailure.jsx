import {useEffect} from 'react';
import {getDeviceSetting} from '../deviceSettings';

function FailedView({onError}) {
  useEffect(() => {
    onError(new Error('The device setting failingView names this view'));
  }, [onError]);
  return null;
}

/** Calls `onError` in place of showing `View`, while the device setting `failingView` is `name`. */
export default function withSimulatedFailure(name, View) {
  return function FallibleView(props) {
    return getDeviceSetting('failingView') === name ? (
      <FailedView {...props} />
    ) : (
      <View {...props} />
    );
  };
}
