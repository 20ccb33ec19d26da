import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import {Image, StyleSheet, View} from 'react-native';
import {getFrameSize} from '../../../src/features/scan/cardFrame';
import {useFakeCameraSession} from '../../testing/useFakeCameraSession';
import {fillCanvas, readBitmap, renderImage} from './blobs';
import {getCameraImageUri, SAMPLE_NAMES, setCameraImage, useCameraImage} from './cameraImage';
import {pickers} from './pickers';

// The image lies just inside the scan screen's centered card frame.
const FRAME_FILL = 0.955;
const BACKGROUND_COLOR = '#4a4540';
const MAX_PHOTO_DIMENSION = 4032;

function getImageBox(viewSize) {
  const {width, height} = getFrameSize(viewSize);
  return {width: width * FRAME_FILL, height: height * FRAME_FILL};
}

/** Renders what the view shows, at the size where the image keeps its own resolution. */
async function renderPhoto(view) {
  const {clientWidth, clientHeight} = view;
  const bitmap = await readBitmap(getCameraImageUri());
  const box = getImageBox({width: clientWidth, height: clientHeight});
  const width = clientWidth * Math.max(bitmap.width / box.width, bitmap.height / box.height);
  const height = (width * clientHeight) / clientWidth;
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(width, height));

  return renderImage({width: width * scale, height: height * scale, format: 'jpeg'}, context => {
    fillCanvas(context, BACKGROUND_COLOR);
    context.scale(scale, scale);
    context.drawImage(bitmap, (width - bitmap.width) / 2, (height - bitmap.height) / 2);
  });
}

async function chooseImageFile() {
  const [image] = await pickers.pickImages({limit: 1});
  if (image) {
    setCameraImage(image.uri);
  }
}

function CameraControls({cameraImage}) {
  return createPortal(
    <div className="camera-controls">
      <select
        aria-label="Sample image"
        value={SAMPLE_NAMES.includes(cameraImage) ? cameraImage : ''}
        onChange={event => setCameraImage(event.target.value)}>
        <option value="" hidden />
        {SAMPLE_NAMES.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <button onClick={chooseImageFile}>File…</button>
    </div>,
    document.body,
  );
}

export default function CameraView({ref, isTorchOn, onReady, style}) {
  const viewRef = useRef(null);
  const [imageBox, setImageBox] = useState(null);
  const cameraImage = useCameraImage();
  const notifyReady = useEffectEvent(() => onReady?.({hasTorch: true}));

  useFakeCameraSession(ref, () => renderPhoto(viewRef.current));

  useEffect(() => {
    notifyReady();
  }, []);

  return (
    <View
      ref={viewRef}
      onLayout={event => setImageBox(getImageBox(event.nativeEvent.layout))}
      style={[styles.view, isTorchOn && styles.lit, style, styles.background]}>
      <Image source={{uri: getCameraImageUri()}} resizeMode="contain" style={imageBox} />
      <CameraControls cameraImage={cameraImage} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  background: {backgroundColor: BACKGROUND_COLOR},
  lit: {filter: 'brightness(1.2)'},
});
