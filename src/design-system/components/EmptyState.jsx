import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {radius, spacing} from '../tokens/layout';
import Button from './Button';
import Text from './Text';

/** `action` and `secondaryAction` are Button props, such as `{label, icon, onPress}`. */
export default function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'neutral',
  action,
  secondaryAction,
  style,
}) {
  const {tint, text} = useTheme().tones[tone];
  return (
    <View style={[styles.container, style]}>
      <View aria-hidden style={[styles.circle, styles.halo, {backgroundColor: `${tint}80`}]}>
        <View style={[styles.circle, styles.disc, {backgroundColor: tint}]}>
          <Icon size={36} color={text} />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? <Button style={styles.action} {...action} /> : null}
      {secondaryAction ? <Button variant="text" {...secondaryAction} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.full},
  halo: {width: 112, height: 112, marginBottom: spacing.xs},
  disc: {width: 84, height: 84},
  message: {maxWidth: 320},
  action: {maxWidth: '100%', marginTop: spacing.md, paddingHorizontal: spacing.xxl},
});
