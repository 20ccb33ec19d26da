import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {radius, spacing} from '../tokens/layout';
import Pressable from './Pressable';
import Text from './Text';

/**
 * The `tabBar` of a bottom-tab navigator. It reads the options `title` and `tabBarIcon`, and is
 * a rail when `tabBarPosition` is 'left'.
 */
export default function TabBar({state, descriptors, navigation, insets}) {
  const {colors} = useTheme();
  const isRail = descriptors[state.routes[0].key].options.tabBarPosition === 'left';
  const railStyle = [
    styles.rail,
    {backgroundColor: colors.background, paddingTop: insets.top + spacing.sm},
  ];
  const barStyle = [
    styles.bar,
    {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      paddingBottom: Math.max(insets.bottom, spacing.sm),
    },
  ];

  function selectTab(route, isSelected) {
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={isRail ? railStyle : barStyle}>
      {state.routes.map((route, index) => {
        const {title = route.name, tabBarIcon} = descriptors[route.key].options;
        const isSelected = state.index === index;
        const color = isSelected ? colors.primaryText : colors.textSecondary;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            haptic="selection"
            pressedScale={0.94}
            onPress={() => selectTab(route, isSelected)}
            style={[styles.tab, !isRail && styles.barTab]}>
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && {backgroundColor: colors.primaryTint}]}>
              {tabBarIcon({color, size: 21, focused: isSelected})}
            </View>
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}>
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1},
  rail: {width: 88, gap: spacing.sm, paddingHorizontal: spacing.xs},
  barTab: {flexGrow: 1},
  tab: {alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm},
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  label: {fontSize: 11},
});
