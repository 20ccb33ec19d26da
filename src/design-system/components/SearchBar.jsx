import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Search, X} from '../icons';
import {useTheme} from '../ThemeProvider';
import {spacing} from '../tokens/layout';
import FieldBox from './FieldBox';
import IconButton from './IconButton';
import TextInput from './TextInput';

export default function SearchBar({value, onChangeText, label, style, ...inputProps}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused} style={[styles.box, style]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('search')}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon={X}
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: {paddingLeft: 14},
  input: {paddingHorizontal: spacing.sm},
});
