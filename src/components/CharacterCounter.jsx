import {countCharacters, normalizeParagraphs} from '@fairjot/domain';
import {Text} from '../design-system';
import {useFormatters} from '../i18n';

/** Counts `text` as it will be stored. Inputs set no `maxLength`, which would cut pasted text. */
export default function CharacterCounter({text, maxLength}) {
  const {formatNumber} = useFormatters();
  const characterCount = countCharacters(normalizeParagraphs(text));
  return (
    <Text
      variant="caption"
      color={characterCount > maxLength ? 'danger' : 'textSecondary'}
      align="right">
      {`${formatNumber(characterCount)} / ${formatNumber(maxLength)}`}
    </Text>
  );
}
