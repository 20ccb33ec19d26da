import {
  chooseMergeRoles,
  createMergeChange,
  getDefaultSourceFields,
  getDifferingFields,
} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  Row,
  Screen,
  SectionHeader,
  Text,
  useToast,
} from '../../../design-system';
import {GitMerge} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {selectActor, selectLeadById, selectMemberId, useSession} from '../../../sync';
import FieldChoice from '../components/FieldChoice';
import MergeColumnHeader from '../components/MergeColumnHeader';

/** Returns null once one of the leads is gone, which includes a finished merge. */
function useMergeRoles({leadId, otherLeadId}) {
  const actor = useSelector(selectActor);
  const lead = useSelector(state => selectLeadById(state, leadId));
  const otherLead = useSelector(state => selectLeadById(state, otherLeadId));
  const isMergeable =
    lead?.deleted === false && otherLead?.deleted === false && lead.id !== otherLead.id;
  return isMergeable ? chooseMergeRoles(lead, otherLead, actor) : null;
}

export default function MergeScreen({navigation, route}) {
  const {t} = useTranslation('duplicates');
  const session = useSession();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const roles = useMergeRoles(route.params);
  const memberId = useSelector(selectMemberId);
  // By field: the id of the lead whose value the user has picked.
  const [pickedLeadIds, setPickedLeadIds] = useState({});
  const [request, setRequest] = useState({isPending: false, error: null});
  const header = <Header title={t('merge.title')} leading="close" />;

  if (!roles) {
    const action = {label: t('back'), onPress: navigation.goBack};
    return (
      <Screen header={header}>
        {!request.isPending && (
          <EmptyState
            icon={GitMerge}
            title={t('gone.title')}
            message={t('gone.message')}
            action={action}
          />
        )}
      </Screen>
    );
  }

  const {survivor, source} = roles;
  const losesOwnership = source.ownerId === memberId && survivor.ownerId !== memberId;
  const differingFields = getDifferingFields(survivor, source);
  const defaultSourceFields = getDefaultSourceFields(survivor, source);
  const sourceFields = differingFields.filter(field =>
    field in pickedLeadIds
      ? pickedLeadIds[field] === source.id
      : defaultSourceFields.includes(field),
  );

  function chooseValue(field, isFromSource) {
    setPickedLeadIds({...pickedLeadIds, [field]: isFromSource ? source.id : survivor.id});
  }

  async function submitMerge() {
    setRequest({isPending: true, error: null});
    try {
      await session.saveChanges([createMergeChange(survivor, source, sourceFields)]);
      toast.showSuccess(t('merge.done'));
      navigation.goBack();
    } catch (error) {
      setRequest({isPending: false, error});
    }
  }

  const footer = (
    <>
      {request.error && <Banner tone="danger" message={getErrorMessage(request.error)} />}
      <Button
        icon={GitMerge}
        label={t('merge.submit')}
        isLoading={request.isPending}
        onPress={submitMerge}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Row align="stretch">
        <MergeColumnHeader lead={survivor} isSurvivor />
        <MergeColumnHeader lead={source} isSurvivor={false} />
      </Row>
      {losesOwnership && <Banner tone="neutral" message={t('merge.ownershipLoss')} />}
      <SectionHeader
        title={t(differingFields.length > 0 ? 'merge.choose' : 'merge.noDifference')}
      />
      {differingFields.map(field => (
        <FieldChoice
          key={field}
          field={field}
          survivor={survivor}
          source={source}
          isFromSource={sourceFields.includes(field)}
          onChange={isFromSource => chooseValue(field, isFromSource)}
        />
      ))}
      <Text variant="bodySmall" color="textSecondary">
        {t('merge.explanation')}
      </Text>
    </Screen>
  );
}
