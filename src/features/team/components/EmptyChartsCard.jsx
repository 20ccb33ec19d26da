import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState} from '../../../design-system';
import {ChartLine, ScanLine} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';

export default function EmptyChartsCard({metric}) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const action =
    metric === 'leads'
      ? {label: t('leads:scanCard'), icon: ScanLine, route: ROUTES.SCAN}
      : {label: t('openLeads'), route: ROUTES.LEADS};
  return (
    <Card isPadded={false}>
      <EmptyState
        icon={ChartLine}
        title={t(`${metric}.emptyTitle`)}
        message={t(`${metric}.emptyMessage`)}
        action={{
          label: action.label,
          icon: action.icon,
          variant: 'secondary',
          onPress: () => navigation.navigate(action.route),
        }}
      />
    </Card>
  );
}
