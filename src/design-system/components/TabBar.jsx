import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {radius, spacing} from '../tokens/layout';
import Pressable from './Pressable';
import Text from './Text';

/** The `tabBar` of a bottom-tab navigator. It reads the options `title` and `tabBarIcon`. */
export default function TabBar({state, descriptors, navigation, insets}) {
  const {colors} = useTheme();

  function selectTab(route, isSelected) {
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}>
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
            style={styles.tab}>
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
  tab: {flexGrow: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm},
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  label: {fontSize: 11},
});
