import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, radius, spacing, Text, useTheme} from '../../../../design-system';
import {selectTeam, useMediaUri} from '../../../../sync';

const LOGO_HEIGHT = 32;
const MAX_LOGO_WIDTH = 200;

/** The team's logo, or its name until a logo is on this device. */
function TeamLogo() {
  const {isDark} = useTheme();
  const {name, logoId} = useSelector(selectTeam);
  const {uri} = useMediaUri({id: logoId, kind: 'logo'});
  const [aspectRatio, setAspectRatio] = useState(null);

  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        () => setAspectRatio(null),
      );
    }
  }, [uri]);

  if (!uri || aspectRatio === null) {
    return (
      <Text variant="heading" color="primaryText">
        {name}
      </Text>
    );
  }
  return (
    <View style={[styles.logo, isDark && styles.logoOnDark]}>
      <Image
        accessible
        role="img"
        aria-label={name}
        source={{uri}}
        resizeMode="contain"
        style={{height: LOGO_HEIGHT, width: Math.min(LOGO_HEIGHT * aspectRatio, MAX_LOGO_WIDTH)}}
      />
    </View>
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
        <TeamLogo />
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
