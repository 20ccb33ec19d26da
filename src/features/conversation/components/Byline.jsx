import {StyleSheet} from 'react-native';
import {Text} from '../../../design-system';
import {useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';

export default function Byline({memberId, createdAt, color = 'textSecondary', align}) {
  const getMemberName = useMemberName();
  const {formatDateTime} = useFormatters();
  return (
    <Text variant="caption" color={color} align={align} style={styles.byline}>
      {`${getMemberName(memberId)} · ${formatDateTime(createdAt)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  byline: {flexGrow: 1, flexShrink: 1},
});
