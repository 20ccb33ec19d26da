import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {TeamMark} from '../../../../components';
import {Card, spacing, Text} from '../../../../design-system';

/** A long text scrolls, so that the pad keeps its share of the screen. */
export default function ConsentCard({text}) {
  const {t} = useTranslation('conversation');
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportHeight > 0 && Math.floor(contentHeight) > Math.ceil(viewportHeight);
  return (
    <Card isPadded={false} style={styles.card}>
      <ScrollView
        persistentScrollbar
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}>
        <TeamMark />
        <Text>{text}</Text>
      </ScrollView>
      {isOverflowing && (
        <Text variant="captionStrong" color="primaryText" align="center" style={styles.scrollHint}>
          {t('signature.scrollHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {maxHeight: '44%', overflow: 'hidden'},
  content: {padding: spacing.lg, gap: spacing.sm},
  scrollHint: {padding: spacing.xs},
});
