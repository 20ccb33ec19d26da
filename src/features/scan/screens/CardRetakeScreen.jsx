import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {withLead} from '../../../components';
import {SegmentedControl} from '../../../design-system';
import {useLeadName} from '../../../hooks';
import {useSession} from '../../../sync';
import CardScanner from '../components/CardScanner';

const OPERATIONS_BY_SIDE = {front: 'cardImage.set', back: 'cardImage.add'};

function CardRetakeScreen({lead, navigation, route}) {
  const {t} = useTranslation('scan');
  const session = useSession();
  const name = useLeadName()(lead);
  const [side, setSide] = useState(route.params.side ?? 'front');

  async function savePhoto(file) {
    const payload = {cardImageId: createUuid()};
    await session.saveChanges([{op: OPERATIONS_BY_SIDE[side], leadId: lead.id, payload, file}]);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const sideControl = lead.cardImageId && (
    <SegmentedControl
      variant="media"
      label={t('side.label')}
      options={Object.keys(OPERATIONS_BY_SIDE).map(value => ({value, label: t(`side.${value}`)}))}
      value={side}
      onChange={setSide}
      style={styles.sides}
    />
  );

  return (
    <CardScanner
      title={t('retakeTitle')}
      subtitle={name}
      hint={t(lead.cardImageId ? `side.${side}Hint` : 'hint')}
      modeControl={sideControl}
      onCard={savePhoto}
      onClose={() => navigation.goBack()}
    />
  );
}

export default withLead(CardRetakeScreen);

const styles = StyleSheet.create({
  sides: {alignSelf: 'center', width: 240},
});
