import {DEFAULT_PRIMARY_COLOR, getTextColorOn} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pressable, radius, sizes, spacing, useTheme} from '../../../design-system';
import {Check} from '../../../design-system/icons';

const COLORS_BY_NAME = {
  indigo: DEFAULT_PRIMARY_COLOR,
  blue: '#0B63CE',
  teal: '#0F766E',
  green: '#3F8F29',
  yellow: '#FFD400',
  orange: '#E2590B',
  red: '#C8102E',
  pink: '#C2187A',
  purple: '#7E22CE',
  graphite: '#27303F',
};

export default function ColorSwatches({value, onChange}) {
  const {t} = useTranslation('branding');
  const {colors} = useTheme();
  return (
    <View role="radiogroup" aria-label={t('color.title')} style={styles.grid}>
      {Object.entries(COLORS_BY_NAME).map(([name, color]) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`color.names.${name}`)}
          aria-checked={color === value}
          haptic="selection"
          pressedScale={0.9}
          onPress={() => onChange(color)}
          style={styles.target}>
          <View style={[styles.swatch, {backgroundColor: color, borderColor: colors.border}]}>
            {color === value && <Check size={20} strokeWidth={3} color={getTextColorOn(color)} />}
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs},
  target: {width: '20%', height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
