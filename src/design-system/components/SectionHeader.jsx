import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../tokens/layout';
import Pressable from './Pressable';
import Row from './Row';
import Text from './Text';

/** A section title with a `detail` text, a text action or a `trailing` element on the right. */
export default function SectionHeader({title, detail, actionLabel, onAction, trailing, style}) {
  return (
    <Row isWrapping style={style}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {actionLabel ? (
        <Pressable onPress={onAction} style={styles.action}>
          <Text variant="label" color="primaryText" align="right">
            {actionLabel}
          </Text>
        </Pressable>
      ) : null}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  // What does not fit beside the title wraps below it.
  title: {flexGrow: 1, flexShrink: 1},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
