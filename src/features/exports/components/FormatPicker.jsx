import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Field,
  MAX_COMPACT_FONT_SCALE,
  Pressable,
  radius,
  Row,
  SegmentedControl,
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

// These share the PDF tile.
const PDF_FORMATS = ['pdf', 'summary'];

export default function FormatPicker({value, onChange}) {
  const {t} = useTranslation('exports');
  const {colors} = useTheme();
  const isPdf = PDF_FORMATS.includes(value);
  return (
    <Field hint={t(`formats.${value}.description`)}>
      <Row role="radiogroup" aria-label={t('format')} align="stretch" gap="xs">
        {Object.entries(ICONS_BY_FORMAT).map(([format, Icon]) => {
          const isSelected = format === (isPdf ? 'pdf' : value);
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
      {isPdf && (
        <SegmentedControl
          style={styles.pdfContent}
          label={t('pdfContent')}
          options={PDF_FORMATS.map(format => ({
            value: format,
            label: t(`formats.${format}.content`),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  pdfContent: {marginTop: spacing.xs},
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
