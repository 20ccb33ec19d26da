import {splitWords} from '../text.js';
import {isMailProvider, parseHost} from './hosts.js';
import {reconcileHost, reconcileLocalPart} from './reconcileAddresses.js';

const listHosts = (readings = []) => readings.map(({host}) => host);

/** Returns the names of the card's own domains: `probe` for `www.probe.example`. */
export function listDomainNames({email, website}) {
  return [listHosts(website)[0], listHosts(email)[0]]
    .filter(host => host && !isMailProvider(host))
    .map(host => parseHost(host).name);
}

/** Settles the email and the website from their readings, each other, and the printed names. */
export function extractInternetFields({email, website}, {name, printedText}) {
  const words = splitWords(printedText);
  const fields = {};
  if (email) {
    const localPart = reconcileLocalPart(
      email.map(reading => reading.localPart),
      name,
    );
    fields.email = `${localPart}@${reconcileHost(listHosts(email), listHosts(website), words)}`;
  }
  if (website) {
    const [{scheme, path}] = website;
    fields.website = scheme + reconcileHost(listHosts(website), listHosts(email), words) + path;
  }
  return fields;
}
