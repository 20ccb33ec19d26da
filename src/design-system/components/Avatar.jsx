import {StyleSheet, View} from 'react-native';
import {User} from '../icons';
import {useTheme} from '../ThemeProvider';
import {radius} from '../tokens/layout';
import {fonts} from '../tokens/typography';
import Text from './Text';

/** Text after a comma, such as a department, is not part of the name. */
function getInitials(name) {
  const words = name.split(',')[0].trim().split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(word => Array.from(word)[0].toUpperCase()).join('');
}

function hashText(text) {
  return Array.from(text).reduce((hash, char) => (hash * 31 + char.codePointAt(0)) % 9973, 0);
}

/** Shows the initials of `name` on a color that is stable for that name. */
export default function Avatar({name, size = 44}) {
  const {avatarTones} = useTheme();
  const {tint, text} = avatarTones[hashText(name ?? '') % avatarTones.length];
  const initials = getInitials(name ?? '');
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size, backgroundColor: tint}]}>
      {initials ? (
        <Text
          color={text}
          allowFontScaling={false}
          style={{fontFamily: fonts.bold, fontSize: size * 0.35, lineHeight: size * 0.5}}>
          {initials}
        </Text>
      ) : (
        <User size={size / 2} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.full},
});
