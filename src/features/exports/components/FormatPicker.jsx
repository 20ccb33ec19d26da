import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Field,
  MAX_COMPACT_FONT_SCALE,
  Pressable,
  radius,
  Row,
  spacing,
  Text,
  useTheme,
} from '../../../design-system';
import {
  Contact,
  Database,
  FileText,
  FolderArchive,
  Table,
  Type,
} from '../../../design-system/icons';

const ICONS_BY_FORMAT = {
  xls: Table,
  pdf: FileText,
  vcf: Contact,
  csv: Type,
  zip: FolderArchive,
  crm: Database,
};

export default function FormatPicker({value, onChange}) {
  const {t} = useTranslation('exports');
  const {colors} = useTheme();
  return (
    <Field hint={t(`formats.${value}.description`)}>
      <Row role="radiogroup" aria-label={t('format')} align="stretch" gap="xs">
        {Object.entries(ICONS_BY_FORMAT).map(([format, Icon]) => {
          const isSelected = format === value;
          const foreground = isSelected ? colors.primaryText : colors.textSecondary;
          const tileColors = {
            backgroundColor: isSelected ? colors.primaryTint : colors.surface,
            borderColor: isSelected ? colors.primaryText : colors.border,
          };
          return (
            <Pressable
              key={format}
              role="radio"
              aria-label={t(`formats.${format}.name`)}
              aria-checked={isSelected}
              accessibilityHint={t(`formats.${format}.description`)}
              haptic="selection"
              onPress={() => onChange(format)}
              style={[styles.tile, tileColors]}>
              <Icon size={22} color={foreground} />
              <Text
                variant="label"
                color={foreground}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {t(`formats.${format}.name`)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
