import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useTheme} from '../ThemeProvider';
import {radius, spacing} from '../tokens/layout';
import {MAX_COMPACT_FONT_SCALE} from '../tokens/typography';
import Pressable from './Pressable';
import Text from './Text';

/**
 * Reveals `actions` (`[{label, icon, tone?, onPress}]`) on a left swipe. They are shortcuts and are
 * hidden from screen readers, so each also needs a visible control. `children` must be opaque.
 */
export default function SwipeRow({actions, children}) {
  const {tones} = useTheme();
  const swipeableRef = useRef(null);

  function runAction(onPress) {
    swipeableRef.current.close();
    onPress();
  }

  function renderActions() {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.filter(Boolean).map(({label, icon: Icon, tone = 'primary', onPress}) => (
          <Pressable
            key={label}
            tabIndex={-1}
            haptic="impact"
            onPress={() => runAction(onPress)}
            style={[styles.action, {backgroundColor: tones[tone].tint}]}>
            <Icon size={20} color={tones[tone].text} />
            <Text
              variant="captionStrong"
              color={tones[tone].text}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}>
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm},
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg,
  },
});
