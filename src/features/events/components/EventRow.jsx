import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, IconButton, ListRow, spacing, useTheme} from '../../../design-system';
import {Archive, CalendarDays, Check, Pencil} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';

/** `onEdit` is set for admins only. */
export default function EventRow({event, isCurrent, onSelect, onEdit}) {
  const {t} = useTranslation('events');
  const {colors} = useTheme();
  const {formatDateRange} = useFormatters();
  const eventIcon = event.archived ? Archive : CalendarDays;
  return (
    <Card
      isPadded={false}
      style={[
        styles.card,
        isCurrent && {borderColor: colors.primaryText, backgroundColor: colors.primaryTintSubtle},
      ]}>
      <ListRow
        aria-selected={isCurrent}
        icon={isCurrent ? Check : eventIcon}
        tone={isCurrent ? 'primary' : 'neutral'}
        title={event.name}
        subtitle={formatDateRange(event.startDate, event.endDate)}
        haptic="selection"
        onPress={onSelect}
        trailing={
          onEdit && (
            <IconButton
              variant="plain"
              icon={Pencil}
              label={t('editNamed', {name: event.name})}
              onPress={onEdit}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.xs},
});
