import {useTranslation} from 'react-i18next';
import {ErrorState, Screen} from '../design-system';

export default function CrashScreen({onRestart}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRestart} />
    </Screen>
  );
}
