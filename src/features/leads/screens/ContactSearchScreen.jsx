import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  FormTextField,
  Header,
  Row,
  Screen,
  SectionHeader,
  spacing,
  Text,
  useToast,
} from '../../../design-system';
import {Search, UserRoundSearch} from '../../../design-system/icons';
import {RequestConfirmSheet} from '../../../forms';
import {AttendeeMatches} from '../../attendeeImport';
import {ContactExportSheet} from '../../exports';
import LeadMatchRow from '../components/LeadMatchRow';
import {useContactSearch} from '../hooks/useContactSearch';

function LeadMatches({result: {email, matches}, selectedIds, toggleMatch}) {
  const {t} = useTranslation('leads');
  return (
    <>
      <SectionHeader title={t('contactSearch.matches', {count: matches.length})} />
      <Text variant="bodySmall" color="textSecondary">
        {t('contactSearch.selectionHint')}
      </Text>
      {matches.map(match => (
        <LeadMatchRow
          key={match.id}
          match={match}
          email={email}
          isSelected={selectedIds.includes(match.id)}
          onPress={() => toggleMatch(match.id)}
        />
      ))}
    </>
  );
}

const hasMatches = ({matches, attendees}) => matches.length + attendees.length > 0;

function SearchResult({search}) {
  const {t} = useTranslation('leads');
  const {result, selectedIds, toggleMatch} = search;
  if (!hasMatches(result)) {
    return (
      <EmptyState
        tone="neutral"
        icon={UserRoundSearch}
        title={t('contactSearch.emptyTitle')}
        message={t('contactSearch.empty', {email: result.email})}
      />
    );
  }
  return (
    <>
      {result.matches.length > 0 && <LeadMatches {...search} />}
      {result.attendees.length > 0 && (
        <AttendeeMatches
          matches={result.attendees}
          selectedIds={selectedIds}
          onToggle={toggleMatch}
        />
      )}
    </>
  );
}

/** Lets an admin answer a person's request for their data, or for its erasure. */
export default function ContactSearchScreen({route}) {
  const {t} = useTranslation('leads');
  const {showSuccess} = useToast();
  const search = useContactSearch(route.params?.email);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const {form, result, selectedIds, selectedLeadIds} = search;
  const count = selectedIds.length;
  const keyPrefix = count === selectedLeadIds.length ? 'contactSearch' : 'attendeeImport:search';

  async function confirmErasure() {
    await search.eraseSelection();
    showSuccess(t(`${keyPrefix}.erased`, {count}));
  }

  const footer = result && hasMatches(result) && (
    <Row align="stretch">
      <Button
        variant="danger"
        label={t('contactSearch.erase')}
        isDisabled={count === 0}
        onPress={() => setSheetName('erase')}
        style={styles.button}
      />
      <Button
        label={t('contactSearch.export')}
        isDisabled={count === 0}
        onPress={() => setSheetName('export')}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen header={<Header title={t('contactSearch.title')} />} footer={footer}>
      <FormTextField
        control={form.control}
        name="email"
        type="email"
        autoComplete="off"
        label={t('contactSearch.email')}
        hint={t('contactSearch.hint')}
        {...form.submitProps}
      />
      <Button
        variant={result ? 'secondary' : 'primary'}
        icon={Search}
        label={t('common:search')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      {result && <SearchResult search={search} />}
      <ContactExportSheet
        leadIds={selectedLeadIds}
        attendeeIds={selectedIds.filter(id => !selectedLeadIds.includes(id))}
        isOpen={sheetName === 'export'}
        onClose={closeSheet}
      />
      <RequestConfirmSheet
        isDestructive
        isOpen={sheetName === 'erase' && count > 0}
        title={t(`${keyPrefix}.erasureTitle`, {count})}
        message={t(`${keyPrefix}.erasureMessage`, {count})}
        confirmLabel={t('erasure.confirm')}
        onConfirm={confirmErasure}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
