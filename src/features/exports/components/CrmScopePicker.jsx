import {CRM_PRESETS} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner, ListGroup, ListRow, SelectSheet, useTheme} from '../../../design-system';
import {MailX} from '../../../design-system/icons';
import {useErrorMessage, useFormatters} from '../../../i18n';
import {selectIsOnline} from '../../../sync';

const SCOPES = ['new', 'newAndChanged', 'all'];

function ScopeRow({isSelected, ...props}) {
  const {colors} = useTheme();
  const markStyle = isSelected
    ? [styles.selectedMark, {borderColor: colors.primary}]
    : {borderColor: colors.iconMuted};
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      hasChevron={false}
      leading={<View style={[styles.mark, markStyle]} />}
      {...props}
    />
  );
}

/** `crmPreview` is the result of `useCrmPreview`. `onChange` receives `{scope, repeatedExportId}`. */
export default function CrmScopePicker({options, crmPreview, onChange}) {
  const {t} = useTranslation('exports');
  const {formatDateTime} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const {preview, earlierExports, error, reload} = crmPreview;
  const repeatedExport = earlierExports.find(({id}) => id === options.repeatedExportId);
  const formatCount = count => t('crm.leadCount', {count});

  function describeScope(scope, datedExport) {
    const leadCount = preview?.scopes[scope]?.leadCount;
    const countText = leadCount === undefined ? '…' : formatCount(leadCount);
    return datedExport
      ? t(`crm.scopeDates.${scope}`, {countText, time: formatDateTime(datedExport.deliveredAt)})
      : countText;
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('crm.scope')}>
        <ListGroup>
          {SCOPES.map(scope => (
            <ScopeRow
              key={scope}
              title={t(`crm.scopes.${scope}`)}
              subtitle={describeScope(scope, scope === 'new' && earlierExports[0])}
              isSelected={options.scope === scope}
              onPress={() => onChange({scope, repeatedExportId: undefined})}
            />
          ))}
          {earlierExports.length > 0 && (
            <ScopeRow
              title={t('crm.scopes.repeat')}
              subtitle={repeatedExport && describeScope('repeat', repeatedExport)}
              isSelected={options.scope === 'repeat'}
              hasChevron
              onPress={() => setIsHistoryOpen(true)}
            />
          )}
        </ListGroup>
      </View>
      {options.scope === 'new' && preview?.laterOptOutCount > 0 && (
        <Banner
          icon={MailX}
          message={t('crm.laterOptOuts', {count: preview.laterOptOutCount})}
          onPress={() => onChange({scope: 'newAndChanged', repeatedExportId: undefined})}
        />
      )}
      {error && isOnline && (
        <Banner
          tone="danger"
          message={t('crm.previewFailed', {reason: getErrorMessage(error)})}
          onPress={reload}
        />
      )}
      <SelectSheet
        isOpen={isHistoryOpen}
        title={t('crm.scopes.repeat')}
        message={t('crm.repeatMessage')}
        options={earlierExports.map(({id, deliveredAt, leadCount, preset}) => ({
          value: id,
          label: formatDateTime(deliveredAt),
          description: `${formatCount(leadCount)} · ${CRM_PRESETS[preset].name}`,
        }))}
        value={options.repeatedExportId}
        onSelect={repeatedExportId => onChange({scope: 'repeat', repeatedExportId})}
        onClose={() => setIsHistoryOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mark: {width: 22, height: 22, borderRadius: 11, borderWidth: 2},
  selectedMark: {borderWidth: 7},
});
