import {hasNameColumn} from '@fairjot/domain';
import {useState} from 'react';
import {Banner, ListGroup, SelectField, SwitchRow} from '../../../design-system';
import {useImportTexts} from '../hooks/useImportTexts';
import ColumnMapping from './ColumnMapping';
import FindingGroup from './FindingGroup';
import FirstAttendees from './FirstAttendees';
import ImportCounts from './ImportCounts';

function getMappingHint({mapping, keepsAllRows}) {
  if (!hasNameColumn(mapping)) {
    return 'hints.noName';
  }
  const hasBadgeColumn = 'badgeCode' in mapping || 'secondBadgeCode' in mapping;
  return keepsAllRows || hasBadgeColumn ? null : 'hints.noBadge';
}

/** @param {ReturnType<import('../hooks/useAttendeeImport').useAttendeeImport>} props.listImport */
export default function ImportPreview({listImport, hasRowsSwitch, isDisabled}) {
  const {t} = useImportTexts();
  const {report, mapping, sheetName} = listImport;
  const hint = getMappingHint(listImport);
  // Decided once, so that the rows do not move away under the admin's finger.
  const [startsWithColumns] = useState(hint !== null);
  const columns = (
    <ColumnMapping
      columns={report.columns}
      mapping={mapping}
      isDisabled={isDisabled || sheetName !== report.sheetName}
      onChange={listImport.mapColumn}
    />
  );
  return (
    <>
      {report.sheetNames.length > 1 && (
        <SelectField
          label={t('sheet')}
          options={report.sheetNames.map(name => ({value: name, label: name}))}
          value={sheetName}
          isDisabled={isDisabled}
          onChange={listImport.selectSheet}
        />
      )}
      {hint && <Banner message={t(hint)} />}
      {startsWithColumns && columns}
      <ImportCounts
        report={report}
        isOutdated={listImport.isPreviewing || Boolean(listImport.error)}
      />
      {hasRowsSwitch && (
        <ListGroup>
          <SwitchRow
            label={t('keepAll.label')}
            description={t('keepAll.description')}
            value={listImport.keepsAllRows}
            isDisabled={isDisabled}
            onChange={listImport.setKeepsAllRows}
          />
        </ListGroup>
      )}
      <FindingGroup title={t('skips')} tone="neutral" findings={report.skips} />
      <FindingGroup title={t('warnings')} tone="warning" findings={report.warnings} />
      <FirstAttendees attendees={report.firstAttendees} />
      {!startsWithColumns && columns}
    </>
  );
}
