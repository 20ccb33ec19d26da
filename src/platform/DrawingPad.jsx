import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import {createOpaquePng} from './images';
import {createTemporaryPath} from './temporaryFiles';

const PEN_RADIUS = {min: 1, max: 2.5};
const ERASER_RADIUS = 12;
// The library draws a curve from the third point of a stroke on.
const MIN_LINE_POINT_COUNT = 3;
const EXPORT_TIMEOUT_MS = 10000;
const CANVAS_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; border-radius: 0; box-shadow: none;
  }
  .m-signature-pad--footer, .m-signature-pad--body img { display: none; }
`;

// Undrawn and erased pixels are transparent, which dark mode and PDF viewers can show as black.
async function saveOnWhite(dataUrl) {
  const path = createTemporaryPath('png');
  await writeFile(path, dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  try {
    return await createOpaquePng(path);
  } finally {
    await unlink(path);
  }
}

export default function DrawingPad({
  ref,
  tool = 'pen',
  penColor = '#000000',
  onDraw,
  accessibilityLabel,
  style,
}) {
  const canvasRef = useRef(null);
  const pendingExportRef = useRef(null);
  const [loadCount, setLoadCount] = useState(0);

  // The library's penColor and width props reload its web view, which discards the drawing.
  useEffect(() => {
    const canvas = canvasRef.current;
    if (loadCount === 0) {
      return;
    }
    if (tool === 'eraser') {
      canvas.erase();
      canvas.changePenSize(ERASER_RADIUS, ERASER_RADIUS);
    } else {
      canvas.draw();
      canvas.changePenSize(PEN_RADIUS.min, PEN_RADIUS.max);
      canvas.changePenColor(penColor);
    }
  }, [tool, penColor, loadCount]);

  function reportStroke(strokesJson) {
    const stroke = JSON.parse(strokesJson).at(-1);
    // The pad may have been cleared since the stroke ended.
    if (stroke) {
      onDraw({isDot: stroke.points.length < MIN_LINE_POINT_COUNT});
    }
  }

  function readDataUrl() {
    let timer;
    return new Promise((resolve, reject) => {
      pendingExportRef.current = {resolve};
      timer = setTimeout(
        () => reject(new Error(`The canvas returned no image within ${EXPORT_TIMEOUT_MS} ms`)),
        EXPORT_TIMEOUT_MS,
      );
      canvasRef.current.readSignature();
    }).finally(() => clearTimeout(timer));
  }

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current.clearSignature(),
    /** Resolves to `{uri}`, or to null if the pad is blank, also after erasing every stroke. */
    async exportPng() {
      const dataUrl = await readDataUrl();
      return dataUrl && saveOnWhite(dataUrl);
    },
  }));

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={[styles.pad, style]}>
      <SignatureCanvas
        ref={canvasRef}
        imageType="image/png"
        minDistance={2}
        webStyle={CANVAS_CSS}
        showsVerticalScrollIndicator={false}
        onLoadEnd={() => setLoadCount(count => count + 1)}
        onEnd={() => canvasRef.current.getData()}
        onGetData={reportStroke}
        onOK={dataUrl => pendingExportRef.current?.resolve(dataUrl)}
        onEmpty={() => pendingExportRef.current?.resolve(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {overflow: 'hidden', backgroundColor: '#FFFFFF'},
});
