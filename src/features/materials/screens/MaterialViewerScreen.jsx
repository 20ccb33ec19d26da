import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, Header, Screen} from '../../../design-system';
import {FileX} from '../../../design-system/icons';
import DocumentViewer from '../components/DocumentViewer';
import LinkViewer from '../components/LinkViewer';
import {selectMaterialById} from '../selectors';

export default function MaterialViewerScreen({navigation, route}) {
  const {t} = useTranslation('materials');
  const material = useSelector(state => selectMaterialById(state, route.params.materialId));

  if (!material) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          icon={FileX}
          tone="neutral"
          title={t('viewer.removedTitle')}
          message={t('viewer.removed')}
          action={{label: t('viewer.showAll'), onPress: () => navigation.goBack()}}
        />
      </Screen>
    );
  }
  const Viewer = material.kind === 'document' ? DocumentViewer : LinkViewer;
  return <Viewer material={material} />;
}
