import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../../../contexts';
import {Card, Chip, Row, spacing, Text} from '../../../../design-system';
import {Eraser, Pencil, RotateCcw} from '../../../../design-system/icons';

// The pad is white in both themes, as the saved PNG is.
const INK_COLOR = '#12131C';
const HINT_COLOR = '#6B7085';
const MIN_CARD_HEIGHT = 164;
const TOOL_ICONS = {pen: Pencil, eraser: Eraser};

/** The pad with its tools. `drawing` comes from `useDrawing`, and `caption` goes under the pad. */
export default function DrawingSurface({drawing, label, hint, caption, onClear}) {
  const {t} = useTranslation('conversation');
  const {DrawingPad} = usePlatform();
  // The pad never shrinks: a canvas that follows the keyboard would crop its drawing.
  const [padHeight, setPadHeight] = useState(0);

  function growPad({nativeEvent: {layout}}) {
    setPadHeight(height => (drawing.hasStrokes ? Math.max(height, layout.height) : layout.height));
  }

  return (
    <>
      <Card isPadded={false} style={styles.card}>
        <View style={styles.viewport} onLayout={growPad}>
          <DrawingPad
            ref={drawing.padRef}
            tool={drawing.tool}
            penColor={INK_COLOR}
            accessibilityLabel={label}
            onDraw={drawing.handleStroke}
            style={[StyleSheet.absoluteFill, {minHeight: padHeight}]}
          />
          {!drawing.hasStrokes && (
            <View aria-hidden style={styles.hint}>
              <Text color={HINT_COLOR} align="center">
                {hint}
              </Text>
            </View>
          )}
        </View>
        {caption}
      </Card>
      <Row gap="xs" isWrapping style={styles.tools}>
        <Row role="radiogroup" aria-label={t('drawing.tool')} gap="xs">
          {Object.entries(TOOL_ICONS).map(([tool, icon]) => (
            <Chip
              key={tool}
              role="radio"
              icon={icon}
              label={t(`drawing.${tool}`)}
              isSelected={drawing.tool === tool}
              onPress={() => drawing.setTool(tool)}
            />
          ))}
        </Row>
        <Chip
          icon={RotateCcw}
          label={t('drawing.clear')}
          isDisabled={!drawing.hasStrokes}
          onPress={onClear}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, minHeight: MIN_CARD_HEIGHT, overflow: 'hidden'},
  viewport: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
  hint: {padding: spacing.lg, pointerEvents: 'none'},
  tools: {justifyContent: 'space-between', marginTop: -spacing.xs, marginBottom: spacing.sm},
});
