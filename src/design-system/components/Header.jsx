import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ArrowLeft, X} from '../icons';
import {sizes, spacing} from '../tokens/layout';
import {MAX_COMPACT_FONT_SCALE} from '../tokens/typography';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** The header of a pushed screen. `leading` is 'back', 'close' or 'none'; `onBack` defaults to goBack. */
export default function Header({title, titleLineCount = 2, leading = 'back', onBack, actions}) {
  const {t} = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'close' ? X : ArrowLeft}
            label={t(leading)}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="subheading"
            align="center"
            numberOfLines={titleLineCount}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
        ) : null}
      </View>
      <Row style={styles.side}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  side: {minWidth: sizes.touchTarget},
  title: {flex: 1},
});
