import {StyleSheet, View} from 'react-native';
import {Card, IconTile, Row, spacing, Text, useTheme} from '../../../design-system';

/** A card that asks the user to choose between values. `tone` is `danger` or `warning`. */
export default function ChoiceCard({icon, tone, title, message, children}) {
  const {colors} = useTheme();
  return (
    <Card style={[styles.card, {borderColor: colors[tone]}]}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <View style={styles.lines}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {message}
          </Text>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  lines: {flex: 1},
});
