import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {fillCanvas, renderImage} from './blobs';

const PIXEL_RATIO = 2;
const MAX_DOT_LENGTH = 4 * PIXEL_RATIO;
const LINE_WIDTHS = {pen: 3, eraser: 24};

function getPoint({nativeEvent}) {
  return [nativeEvent.offsetX * PIXEL_RATIO, nativeEvent.offsetY * PIXEL_RATIO];
}

function isTransparent(canvas) {
  const {data} = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.every(channel => channel === 0);
}

export default function DrawingPad({
  ref,
  tool = 'pen',
  penColor = 'black',
  onDraw,
  accessibilityLabel,
  style,
}) {
  const canvasRef = useRef(null);
  const lastPointRef = useRef(null);
  const strokeLengthRef = useRef(0);

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current.getContext('2d').reset(),
    async exportPng() {
      const canvas = canvasRef.current;
      if (isTransparent(canvas)) {
        return null;
      }
      return renderImage({width: canvas.width, height: canvas.height, format: 'png'}, context => {
        fillCanvas(context, 'white');
        context.drawImage(canvas, 0, 0);
      });
    },
  }));

  // Setting a canvas's size erases it, so the drawing is copied across.
  function resizeCanvas({nativeEvent: {layout}}) {
    const canvas = canvasRef.current;
    if (!canvas || layout.width === 0 || layout.height === 0) {
      return;
    }
    const context = canvas.getContext('2d');
    const drawing = context.getImageData(0, 0, canvas.width, canvas.height);
    canvas.width = layout.width * PIXEL_RATIO;
    canvas.height = layout.height * PIXEL_RATIO;
    context.putImageData(drawing, 0, 0);
  }

  function startStroke(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    lastPointRef.current = getPoint(event);
    strokeLengthRef.current = 0;
    extendStroke(event);
  }

  function extendStroke(event) {
    if (!lastPointRef.current) {
      return;
    }
    const context = canvasRef.current.getContext('2d');
    context.globalCompositeOperation = tool === 'eraser' ? 'destination-out' : 'source-over';
    context.strokeStyle = penColor;
    context.lineWidth = LINE_WIDTHS[tool] * PIXEL_RATIO;
    context.lineCap = 'round';
    context.beginPath();
    const [startX, startY] = lastPointRef.current;
    const [x, y] = getPoint(event);
    // A canvas skips a line of length zero, which would lose a dot.
    context.moveTo(startX - 0.1, startY);
    context.lineTo(x, y);
    context.stroke();
    lastPointRef.current = [x, y];
    strokeLengthRef.current += Math.hypot(x - startX, y - startY);
  }

  function endStroke() {
    lastPointRef.current = null;
    onDraw({isDot: strokeLengthRef.current <= MAX_DOT_LENGTH});
  }

  return (
    <View style={[styles.pad, style]} onLayout={resizeCanvas}>
      <canvas
        ref={canvasRef}
        className="fill-parent"
        role="img"
        aria-label={accessibilityLabel}
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        onLostPointerCapture={endStroke}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {backgroundColor: 'white', overflow: 'hidden', touchAction: 'none'},
});
