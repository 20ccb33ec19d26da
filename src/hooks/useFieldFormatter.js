import {createFieldFormatter, PERSON_FIELDS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFormatters} from '../i18n';
import {selectMembers} from '../sync';

/** Shows the field keys of `@fairjot/domain`, and their values, in the user's words. */
export function useFieldFormatter() {
  const {t} = useTranslation('sync');
  const {formatDate} = useFormatters();
  const members = useSelector(selectMembers);

  return createFieldFormatter({
    emptyValue: t('emptyValue'),
    yes: t('yes'),
    no: t('no'),
    done: t('followUps:isDone'),
    listSeparator: ', ',
    formatDay: formatDate,
    formatStars: count => t('starCount', {count}),
    getChoiceLabel: (field, code) => t(`common:choices.${field}.${code}`),
    getMemberName: memberId =>
      members.find(member => member.id === memberId)?.displayName ?? t('formerMember'),
    getPropertyLabel: property =>
      t(PERSON_FIELDS.includes(property) ? `common:fields.${property}` : `otherFields.${property}`),
  });
}
