import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Card, Divider, Pressable, sizes, spacing, Text} from '../../../../design-system';
import PurposeCheckbox from './PurposeCheckbox';

const END_TOLERANCE = spacing.sm;

/** A long text scrolls, so that the pad keeps its share of the screen. */
export default function ConsentCard({snapshot, onTogglePurpose, onOpenPrivacyNotice}) {
  const {t} = useTranslation('consent');
  const {consentTextSnapshot, purposes, privacyUrl} = snapshot;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportHeight > 0 && Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const [scrollOffset, setScrollOffset] = useState(0);
  const isAtEnd = scrollOffset + viewportHeight >= contentHeight - END_TOLERANCE;
  return (
    <Card
      role="group"
      aria-label={t('conversation:signature.title')}
      isPadded={false}
      style={styles.card}>
      <ScrollView
        persistentScrollbar
        scrollEventThrottle={16}
        onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.y)}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}>
        <Text style={styles.text}>{consentTextSnapshot}</Text>
        {purposes.length > 0 && (
          <>
            <Divider />
            <View style={styles.purposes}>
              {purposes.map(purpose => (
                <PurposeCheckbox
                  key={purpose.id}
                  purpose={purpose}
                  onPress={() => onTogglePurpose(purpose.id)}
                />
              ))}
            </View>
          </>
        )}
        {privacyUrl !== '' && (
          <>
            <Divider />
            <Pressable role="link" onPress={onOpenPrivacyNotice} style={styles.link}>
              <Text variant="bodySmall" color="textSecondary" style={styles.linkText}>
                {t('privacy.title')}
              </Text>
            </Pressable>
          </>
        )}
      </ScrollView>
      {isOverflowing && (
        <Text
          variant="captionStrong"
          color="primaryText"
          align="center"
          aria-hidden={isAtEnd}
          style={[styles.scrollHint, isAtEnd && styles.hidden]}>
          {t(purposes.length > 0 ? 'form.scrollHint' : 'conversation:signature.scrollHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexShrink: 1, maxHeight: '54%', overflow: 'hidden'},
  content: {paddingHorizontal: spacing.lg},
  text: {paddingVertical: spacing.md},
  purposes: {paddingVertical: spacing.xs},
  link: {minHeight: sizes.touchTarget, justifyContent: 'center', alignSelf: 'flex-start'},
  linkText: {textDecorationLine: 'underline'},
  scrollHint: {padding: spacing.xs},
  // The hint keeps its space, so that the boxes do not move under the visitor's finger.
  hidden: {opacity: 0},
});
