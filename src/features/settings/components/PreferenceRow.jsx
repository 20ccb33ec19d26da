import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreferences} from '../../../contexts';
import {ListRow, SelectSheet, useToast} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';

/** Shows the device preference `name`, and offers `values` in a sheet. */
export default function PreferenceRow({name, values, icon}) {
  const {t} = useTranslation('settings');
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const {preferences, savePreference} = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`${name}.title`);

  function saveValue(value) {
    savePreference(name, value).catch(error => toast.showError(getErrorMessage(error)));
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={t(`${name}.${preferences[name]}`)}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        title={title}
        options={values.map(value => ({
          value,
          label: t(`${name}.${value}`),
          description: value === 'system' ? t('followsPhone') : undefined,
        }))}
        value={preferences[name]}
        onSelect={saveValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
