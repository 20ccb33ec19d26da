import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {mediaColors, radius, spacing, TeamLogo, Text, useTheme} from '../design-system';
import {selectTeam, useMediaUri} from '../sync';

/** The team's logo, or its name when it has none or the file is not on this device. */
export default function TeamMark({isCompact = false}) {
  const {isDark} = useTheme();
  const {name, logoId} = useSelector(selectTeam);
  const {uri} = useMediaUri({id: logoId, kind: 'logo'});

  if (!uri) {
    return (
      <Text
        variant={isCompact ? 'subheading' : 'heading'}
        color="primaryText"
        numberOfLines={isCompact ? 2 : undefined}>
        {name}
      </Text>
    );
  }
  return (
    <View style={[styles.box, isDark && styles.tile]}>
      <TeamLogo uri={uri} label={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {alignSelf: 'flex-start', maxWidth: '100%'},
  // Logos are made for white paper.
  tile: {padding: spacing.sm, borderRadius: radius.sm, backgroundColor: mediaColors.foreground},
});
