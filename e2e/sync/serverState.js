import {listMails} from '@fairjot/domain';
import {readImageNumber} from './images.mjs';
import {listFileIds} from './oracle/readItems';

const {inboxUrl, recognizerUrl} = JSON.parse(process.env.TEST_STACK);

/** Resolves to whether a card was waiting. */
export async function recognizeNextCard() {
  const response = await fetch(recognizerUrl, {method: 'POST'});
  return (await response.json()).hasReadCard;
}

/** Returns the event's leads and tombstones, once every card is read and no mail is left to send. */
export async function waitForSettledLeads(api, eventId) {
  const isInProgress = mail => mail.status === 'queued' || mail.status === 'sending';
  for (;;) {
    if (!(await recognizeNextCard())) {
      const leads = await api.listLeads(eventId);
      if (!leads.some(lead => !lead.erased && listMails(lead).some(isInProgress))) {
        return leads;
      }
    }
  }
}

/** Downloads each file of `leads`, and returns the image numbers by media id. */
export async function downloadImageNumbers(api, leads) {
  const ids = leads.filter(lead => !lead.erased).flatMap(listFileIds);
  const items = ids.map(id => ({id, variant: 'original'}));
  const {urls} = items.length > 0 ? await api.post('/media/urls', {items}) : {urls: []};
  const downloads = urls.map(async ({id, url}) => {
    const response = await fetch(url);
    return [id, response.ok && (await readImageNumber(Buffer.from(await response.arrayBuffer())))];
  });
  return Object.fromEntries(await Promise.all(downloads));
}

export async function fetchConfiguration(api, eventId) {
  const {questions, criteria, events} = await api.get('/team');
  return {
    questions: questions.filter(question => question.eventId === eventId),
    criteria,
    events: events.filter(({id}) => id === eventId),
  };
}

/** Returns and deletes the inbox's mails, as the ids that their addresses start with. */
export async function takeDeliveredMailIds() {
  const mails = await (await fetch(`${inboxUrl}/api/email`)).json();
  await fetch(`${inboxUrl}/api/email/all`, {method: 'DELETE'});
  return mails.map(mail => mail.to[0].address.split('@')[0]);
}
