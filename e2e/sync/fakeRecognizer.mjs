// Usage: node fakeRecognizer.mjs PORT, with the server's environment.
// Replaces the recognition worker. Each POST runs the server's job once, without the OCR engine,
// and answers whether a card was waiting.
import {createServer} from 'node:http';
import {recognizeNextCard} from '../../server/src/services/leads/cardRecognition.js';
import {getCardFields, readImageNumber} from './images.mjs';

const server = createServer(async (request, response) => {
  let hasReadCard = false;
  if (request.method === 'POST') {
    await recognizeNextCard(async content => {
      hasReadCard = true;
      return {fields: getCardFields(await readImageNumber(content)), uncertainFields: ['title']};
    });
  }
  response.end(JSON.stringify({hasReadCard}));
});
server.listen(Number(process.argv[2]), '127.0.0.1');
