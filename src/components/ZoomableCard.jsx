import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ImageViewer, Pressable, useToast} from '../design-system';
import {useCardImage} from '../hooks';
import CardThumbnail from './CardThumbnail';

function CardViewer({lead, photoId, onClose}) {
  const {t} = useTranslation('leads');
  const {showError} = useToast();
  const {uri, error} = useCardImage(lead, 'original', photoId);
  const reportFailure = useEffectEvent(() => {
    const isUploaded = lead.uploadedMediaIds.includes(photoId);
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
export default function ZoomableCard({lead, photoId = lead.cardImageId, width}) {
  const {t} = useTranslation('leads');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable aria-label={t('card.zoom')} onPress={() => setIsOpen(true)}>
        <CardThumbnail lead={lead} photoId={photoId} width={width} />
      </Pressable>
      {isOpen && <CardViewer lead={lead} photoId={photoId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
