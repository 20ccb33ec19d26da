import {applyRecognition, failRecognition} from '@fairjot/domain';
import {logger} from '../../config/logger.js';
import {readMedia} from '../media/mediaReader.js';
import {updateLead} from './leadWriter.js';
import {claimRecognitionRequest} from './recognitionQueue.js';

// Bounds the restarts that one image can cause if it crashes the process.
export const MAX_RECOGNITION_ATTEMPTS = 3;

/** Returns null if the card cannot be processed. A storage error rejects, so the request stays. */
async function recognizeRequest({teamId, leadId, cardImageId, attemptCount}, recognizeCard) {
  if (attemptCount > MAX_RECOGNITION_ATTEMPTS) {
    return null;
  }
  const media = await readMedia(teamId, cardImageId);
  try {
    return media && (await recognizeCard(media.content));
  } catch (error) {
    logger.error({err: error, leadId}, 'Card recognition failed');
    return null;
  }
}

/** @param {(image: Buffer) => Promise<{fields: object, uncertainFields: string[]}>} recognizeCard */
export async function recognizeNextCard(recognizeCard) {
  const request = await claimRecognitionRequest();
  if (!request) {
    return;
  }
  const {teamId, leadId, cardImageId} = request;
  const result = await recognizeRequest(request, recognizeCard);
  await updateLead(teamId, leadId, lead =>
    result
      ? applyRecognition(lead, {...result, cardImageId})
      : failRecognition(lead, {cardImageId, errorCode: 'RECOGNITION_FAILED'}),
  );
  logger.info({leadId, attemptCount: request.attemptCount}, 'Card processed');
}
