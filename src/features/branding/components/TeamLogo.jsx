import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {mediaColors, radius, spacing, Text, useTheme} from '../../../design-system';
import {selectTeam, useMediaUri} from '../../../sync';

const MAX_WIDTH = 180;
const MAX_HEIGHT = 40;

/** Returns the image's size within the maximum box, or null until it is known. */
function useFittedSize(uri) {
  const [size, setSize] = useState(null);
  useEffect(() => {
    if (uri) {
      Image.getSize(uri, (width, height) => {
        const scale = Math.min(MAX_WIDTH / width, MAX_HEIGHT / height);
        setSize({width: width * scale, height: height * scale});
      });
    }
  }, [uri]);
  return size;
}

/** The team's logo, or its name when it has none or the file is not on this device. */
export default function TeamLogo() {
  const {t} = useTranslation('branding');
  const {isDark} = useTheme();
  const {name: teamName, logoId} = useSelector(selectTeam);
  const {uri} = useMediaUri({id: logoId, kind: 'logo'});
  const size = useFittedSize(uri);

  if (!uri || !size) {
    return (
      <Text variant="heading" color="primaryText">
        {teamName}
      </Text>
    );
  }
  return (
    <View style={[styles.box, isDark && styles.tile]}>
      <Image
        accessible
        role="img"
        aria-label={t('logoOf', {teamName})}
        source={{uri}}
        style={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {alignSelf: 'flex-start'},
  // Logos are made for white paper.
  tile: {padding: spacing.sm, borderRadius: radius.sm, backgroundColor: mediaColors.foreground},
});
