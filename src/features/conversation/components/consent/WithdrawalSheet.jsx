import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, OptionRow, Sheet} from '../../../../design-system';
import {toggleId} from '../../toggleId';

function WithdrawalChoices({purposes, getLabel, onConfirm}) {
  const {t} = useTranslation('consent');
  const [isWhole, setIsWhole] = useState(purposes.length === 0);
  const [purposeIds, setPurposeIds] = useState([]);

  function togglePurpose(id) {
    setIsWhole(false);
    setPurposeIds(ids => toggleId(ids, id));
  }

  function toggleWhole() {
    setIsWhole(!isWhole);
    setPurposeIds([]);
  }

  return (
    <>
      {purposes.map(purpose => (
        <OptionRow
          key={purpose.id}
          role="checkbox"
          label={getLabel(purpose)}
          isSelected={purposeIds.includes(purpose.id)}
          onPress={() => togglePurpose(purpose.id)}
        />
      ))}
      <OptionRow
        role="checkbox"
        label={t('withdrawal.whole')}
        description={t('withdrawal.wholeHint')}
        isSelected={isWhole}
        onPress={toggleWhole}
      />
      <Button
        variant="danger"
        label={t('withdrawal.confirm')}
        isDisabled={!isWhole && purposeIds.length === 0}
        onPress={() => onConfirm(isWhole ? null : purposeIds)}
      />
    </>
  );
}

/** `onConfirm` receives the ids of the chosen `purposes`, or null for the whole consent. */
export default function WithdrawalSheet({isOpen, onClose, ...choiceProps}) {
  const {t} = useTranslation('consent');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('withdrawal.title')}
      message={t('withdrawal.message')}
      onClose={onClose}>
      <WithdrawalChoices {...choiceProps} />
    </Sheet>
  );
}
