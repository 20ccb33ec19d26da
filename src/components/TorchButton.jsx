import {useTranslation} from 'react-i18next';
import {IconButton} from '../design-system';
import {Zap} from '../design-system/icons';

/** `camera` comes from `useCamera`. Renders nothing for a camera without a torch. */
export default function TorchButton({camera: {hasTorch, isTorchOn, toggleTorch}}) {
  const {t} = useTranslation('scan');

  return (
    hasTorch && (
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        variant="media"
        icon={Zap}
        isFilled={isTorchOn}
        color={isTorchOn ? 'star' : undefined}
        label={t('torch')}
        onPress={toggleTorch}
      />
    )
  );
}
