import {createCardRecognizer} from '../recognition/index.js';
import {recognizeNextCard} from '../services/leads/cardRecognition.js';
import {enqueueStaleRecognitions} from '../services/leads/recognitionQueue.js';

// Started with the process, so that the first scan does not wait for the engine to load.
const recognizer = await createCardRecognizer();

// One card occupies all of the recognizer's threads.
export const concurrency = 1;

export const taskList = {
  recognizeNextCard: () => recognizeNextCard(recognizer.recognizeCard),
  enqueueStaleRecognitions,
};

export const cronItems = [
  {task: 'enqueueStaleRecognitions', match: '* * * * *', options: {priority: -1}},
];

export const releaseResources = recognizer.close;
