import {StyleSheet, View} from 'react-native';
import {mediaColors, radius, spacing} from '../../../design-system';
import {getFrameSize} from '../cardFrame';

/** Fills the camera view, with the frame at its center and `children` below the frame. */
export default function CardFrame({viewSize, children}) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.half} />
      <View style={[styles.frame, getFrameSize(viewSize)]} />
      <View style={styles.half}>
        <View style={styles.caption}>{children}</View>
      </View>
    </View>
  );
}

// Taps pass through to the camera view, which focuses on them.
const styles = StyleSheet.create({
  container: {alignItems: 'center', overflow: 'hidden', pointerEvents: 'box-none'},
  half: {flex: 1, alignSelf: 'stretch', pointerEvents: 'box-none'},
  caption: {alignItems: 'center', padding: spacing.md, pointerEvents: 'box-none'},
  frame: {
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: mediaColors.foreground,
    // The spread dims everything outside the frame, so white text is legible on a bright table.
    boxShadow: '0 0 0 1000px rgba(0, 0, 0, 0.55)',
    pointerEvents: 'none',
  },
});
