import {StyleSheet, View} from 'react-native';
import {Badge, ListGroup, Row, SectionHeader, spacing, Text} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {useImportTexts} from '../hooks/useImportTexts';

// The admin has nothing to look up in these rows.
const CODES_WITHOUT_ROWS = ['UNCHANGED', 'NO_LEAD'];

function FindingRow({finding: {code, field, example, rowCount, rowNumbers}, tone}) {
  const {t, getFieldLabel} = useImportTexts();
  const {formatNumber} = useFormatters();
  const numbers = [...rowNumbers, ...(rowCount > rowNumbers.length ? ['…'] : [])].join(', ');
  const details = [
    field && t('example', {field: getFieldLabel(field), example}),
    !CODES_WITHOUT_ROWS.includes(code) && t('rows', {count: rowCount, numbers}),
  ].filter(Boolean);
  return (
    <Row accessible gap="md" style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{t(`findings.${code}`)}</Text>
        {details.length > 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {details.join('\n')}
          </Text>
        )}
      </View>
      <Badge tone={tone} label={formatNumber(rowCount)} />
    </Row>
  );
}

export default function FindingGroup({title, findings, tone}) {
  if (findings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {findings.map(finding => (
          <FindingRow key={`${finding.code} ${finding.field}`} finding={finding} tone={tone} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 48, paddingVertical: spacing.md},
  texts: {flex: 1, gap: spacing.xxs},
});
