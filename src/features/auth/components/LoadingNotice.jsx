import {ActivityIndicator} from 'react-native';
import {Text, useTheme} from '../../../design-system';

export default function LoadingNotice({message}) {
  const {colors} = useTheme();
  return (
    <>
      <ActivityIndicator aria-hidden color={colors.primaryText} />
      <Text aria-live="polite" color="textSecondary" align="center">
        {message}
      </Text>
    </>
  );
}
