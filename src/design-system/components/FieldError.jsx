import {StyleSheet, View} from 'react-native';
import {useIosAnnouncement} from '../hooks/useIosAnnouncement';
import {CircleAlert} from '../icons';
import {useTheme} from '../ThemeProvider';
import Text from './Text';

export default function FieldError({message}) {
  const {colors} = useTheme();
  useIosAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <CircleAlert size={16} color={colors.danger} style={styles.icon} />
      <Text variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: 6},
  icon: {marginTop: 1, flexShrink: 0},
  message: {flex: 1},
});
