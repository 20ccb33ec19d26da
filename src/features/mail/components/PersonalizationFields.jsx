import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ChoiceField} from '../../../components';
import {
  ListGroup,
  ListRow,
  SectionHeader,
  SwitchRow,
  TextField,
  useTheme,
} from '../../../design-system';
import {ChevronDown, IdCard} from '../../../design-system/icons';
import {useSaveChange} from '../../../hooks';

const GREETING_PLACEHOLDER = /\{\{\s*greeting\s*\}\}/;

/**
 * One row until it is pressed, unless the mail already has a sentence or the card. `selection` is
 * the result of `useMailSelection`, and `sentence` of `usePersonalSentence`.
 */
export default function PersonalizationFields({lead, selection, sentence}) {
  const {t} = useTranslation('mail');
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(sentence.input !== '' || selection.hasSenderCard);
  const saveChange = useSaveChange();
  const isGreetedByName =
    lead.lastName !== '' && GREETING_PLACEHOLDER.test(selection.template.body);
  const saveSalutation = salutation =>
    saveChange({op: 'lead.update', leadId: lead.id, payload: {fields: {salutation}}});

  if (!isExpanded) {
    return (
      <ListGroup>
        <ListRow
          title={t('compose.personalization')}
          subtitle={t('compose.personalizationSummary')}
          aria-expanded={false}
          accessory={<ChevronDown size={18} color={colors.textSecondary} />}
          hasChevron={false}
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <SectionHeader title={t('compose.personalization')} />
      {isGreetedByName && (
        <ChoiceField field="salutation" value={lead.salutation} onChange={saveSalutation} />
      )}
      <TextField
        multiline
        label={t('compose.personalSentence')}
        placeholder={t('compose.personalSentencePlaceholder')}
        value={sentence.input}
        error={sentence.isTooLong ? t('errors:TOO_LONG') : undefined}
        onChangeText={sentence.changeInput}
        inputStyle={styles.sentence}
      />
      <ListGroup>
        <SwitchRow
          icon={IdCard}
          label={t('compose.attachCard')}
          value={selection.hasSenderCard}
          onChange={selection.setHasSenderCard}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  sentence: {minHeight: 72},
});
