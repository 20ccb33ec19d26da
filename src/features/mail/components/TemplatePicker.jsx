import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, Text} from '../../../design-system';

export default function TemplatePicker({templates, selectedId, leadLanguage, onSelect}) {
  const {t} = useTranslation('mail');
  const languages = new Set(templates.map(({language}) => language));
  const getLabel = ({name, language}) =>
    languages.size > 1 ? `${name} · ${language.toUpperCase()}` : name;
  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('compose.template')}>
        {templates.map(template => (
          <Chip
            key={template.id}
            role="radio"
            label={getLabel(template)}
            isSelected={template.id === selectedId}
            onPress={() => onSelect(template)}
          />
        ))}
      </ChipRow>
      {leadLanguage !== '' && !languages.has(leadLanguage) && (
        <Text variant="caption" color="textSecondary">
          {t('compose.noTemplateInLanguage', {
            language: t(`common:choices.language.${leadLanguage}`),
          })}
        </Text>
      )}
    </>
  );
}
