import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {useFakeCameraSession} from './useFakeCameraSession';

function useMountEffect(callback) {
  const handleMount = useEffectEvent(callback);
  useEffect(() => {
    handleMount();
  }, []);
}

/**
 * The adapters that are components. Each renders a view with a test id and the props that it got,
 * so a test can call a handler: `fireEvent(screen.getByTestId('date-picker'), 'confirm', value)`.
 */
export function createFakeViews({takePhoto, exportDrawing}) {
  function CameraView({ref, ...props}) {
    useFakeCameraSession(ref, takePhoto);
    useMountEffect(() => props.onReady?.({hasTorch: true}));
    return <View testID="camera-view" {...props} />;
  }

  function DatePicker(props) {
    return props.isOpen ? <View testID="date-picker" {...props} /> : null;
  }

  function DrawingPad({ref, ...props}) {
    useImperativeHandle(ref, () => ({
      clear() {},
      exportPng: exportDrawing,
    }));
    return <View testID="drawing-pad" {...props} />;
  }

  function PdfViewer(props) {
    useMountEffect(() => props.onLoad?.({pageCount: 1}));
    return <View testID="pdf-viewer" {...props} />;
  }

  function WebViewer(props) {
    useMountEffect(() => props.onLoad?.());
    return <View testID="web-viewer" {...props} />;
  }

  return {CameraView, DatePicker, DrawingPad, PdfViewer, WebViewer};
}
