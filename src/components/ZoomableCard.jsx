import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ImageViewer, Pressable, useToast} from '../design-system';
import {useCardImage} from '../hooks';
import CardThumbnail from './CardThumbnail';

function CardViewer({lead, onClose}) {
  const {t} = useTranslation('leads');
  const {showError} = useToast();
  const {uri, error} = useCardImage(lead, 'original');
  const reportFailure = useEffectEvent(() => {
    const isUploaded = lead.uploadedMediaIds.includes(lead.cardImageId);
    showError(t(isUploaded ? 'card.loadFailed' : 'card.notUploaded'));
    onClose();
  });

  useEffect(() => {
    if (error) {
      reportFailure();
    }
  }, [error]);

  return <ImageViewer isOpen uri={uri} label={t('card.label')} onClose={onClose} />;
}

/** A card thumbnail that opens the full image. The original is loaded only then. */
export default function ZoomableCard({lead, width}) {
  const {t} = useTranslation('leads');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable aria-label={t('card.zoom')} onPress={() => setIsOpen(true)}>
        <CardThumbnail lead={lead} width={width} />
      </Pressable>
      {isOpen && <CardViewer lead={lead} onClose={() => setIsOpen(false)} />}
    </>
  );
}
