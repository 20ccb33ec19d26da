import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';

export default function Divider({style}) {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.border}, style]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1},
});
