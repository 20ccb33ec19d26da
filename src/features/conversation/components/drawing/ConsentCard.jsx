import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, radius, spacing, TeamLogo, Text, useTheme} from '../../../../design-system';
import {selectTeam, useMediaUri} from '../../../../sync';

/** The team's logo, or its name until a logo is on this device. */
function TeamBrand() {
  const {isDark} = useTheme();
  const {name, logoId} = useSelector(selectTeam);
  const {uri} = useMediaUri({id: logoId, kind: 'logo'});
  return uri ? (
    <View style={[styles.logo, isDark && styles.logoOnDark]}>
      <TeamLogo uri={uri} label={name} />
    </View>
  ) : (
    <Text variant="heading" color="primaryText">
      {name}
    </Text>
  );
}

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
        <TeamBrand />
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
  logo: {alignSelf: 'flex-start'},
  // Logos are made for white paper.
  logoOnDark: {padding: spacing.sm, borderRadius: radius.sm, backgroundColor: 'white'},
});
