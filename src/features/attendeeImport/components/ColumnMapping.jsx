import {ATTENDEE_COLUMN_FIELDS} from '@fairjot/domain';
import {useState} from 'react';
import {Badge, ListGroup, ListRow, SectionHeader, SelectSheet} from '../../../design-system';
import {useImportTexts} from '../hooks/useImportTexts';

/** Lists the file's columns, each with the field that it fills. */
export default function ColumnMapping({columns, mapping, isDisabled, onChange}) {
  const {t, getFieldLabel} = useImportTexts();
  // The column outlasts the open sheet, whose title stays while it slides out.
  const [sheet, setSheet] = useState({isOpen: false, column: columns[0]});
  const getField = ({index}) =>
    Object.keys(mapping).find(field => mapping[field] === index) ?? null;
  const getName = ({name, index}) => name || t('columns.unnamed', {number: index + 1});
  const getLabel = field => (field ? getFieldLabel(field) : t('columns.ignored'));
  const usedCount = columns.filter(getField).length;

  return (
    <>
      <SectionHeader
        title={t('columns.title')}
        detail={t('columns.used', {usedCount, totalCount: columns.length})}
      />
      <ListGroup>
        {columns.map(column => (
          <ListRow
            key={column.index}
            aria-label={`${getName(column)}: ${getLabel(getField(column))}`}
            title={getName(column)}
            subtitle={column.samples[0] ?? t('columns.empty')}
            accessory={
              <Badge
                tone={getField(column) ? 'primary' : 'neutral'}
                label={getLabel(getField(column))}
              />
            }
            isDisabled={isDisabled}
            onPress={() => setSheet({isOpen: true, column})}
          />
        ))}
      </ListGroup>
      <SelectSheet
        isOpen={sheet.isOpen}
        title={getName(sheet.column)}
        message={sheet.column.samples.join(' · ')}
        options={[null, ...ATTENDEE_COLUMN_FIELDS].map(field => ({
          value: field,
          label: getLabel(field),
        }))}
        value={getField(sheet.column)}
        onSelect={field => onChange(sheet.column.index, field)}
        onClose={() => setSheet({...sheet, isOpen: false})}
      />
    </>
  );
}
