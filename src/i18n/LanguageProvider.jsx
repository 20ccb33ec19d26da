import {useMemo} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';

/** Renders `children` in `language`, and leaves the app's own language unchanged. */
export default function LanguageProvider({language, children}) {
  const {i18n} = useTranslation();
  const instance = useMemo(() => i18n.cloneInstance({lng: language}), [i18n, language]);
  return <I18nextProvider i18n={instance}>{children}</I18nextProvider>;
}
