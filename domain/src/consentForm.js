// What a team shows above the signature pad. Texts are objects with one property per language.
import {LANGUAGES} from './contact.js';

/** An unsubscribe and the double opt-in concern the purposes of the `email` channel. */
export const PURPOSE_CHANNELS = Object.freeze(['email', 'phone', 'other']);

const DEFAULT_PURPOSE_NAMES = {
  email: {de: 'E-Mail', en: 'Email'},
  phone: {de: 'Telefon', en: 'Phone'},
};

/** Returns the default texts: `consent`, and those of the purposes by channel. */
export function createDefaultConsentTexts(teamName) {
  return {
    consent: {
      de: `Ich willige ein, dass ${teamName} meine Kontaktdaten und die Notizen zu unserem Gespräch speichert. Diese Einwilligung kann ich jederzeit mit Wirkung für die Zukunft widerrufen.`,
      en: `I agree that ${teamName} stores my contact details and the notes of our conversation. I can withdraw my consent at any time with effect for the future.`,
    },
    email: {
      de: `${teamName} darf mich per E-Mail über eigene Produkte und Leistungen informieren`,
      en: `${teamName} may email me about its products and services`,
    },
    phone: {
      de: `${teamName} darf mich zu eigenen Produkten und Leistungen anrufen`,
      en: `${teamName} may call me about its products and services`,
    },
  };
}

/** @param {'email' | 'phone'} channel */
export function createDefaultPurpose(id, channel, team) {
  const name = DEFAULT_PURPOSE_NAMES[channel][team.language];
  return {id, channel, name, texts: createDefaultConsentTexts(team.name)[channel]};
}

/** Returns all languages, the team's own first. */
export function sortLanguages(team) {
  return [team.language, ...LANGUAGES.filter(language => language !== team.language)];
}

/** A team offers the languages in which it has a consent text. */
export function listConsentLanguages({consentTexts}) {
  return Object.keys(consentTexts)
    .filter(language => consentTexts[language] !== '')
    .sort();
}

/** Returns the first of `preferredLanguages` that the team offers, or else any that it does. */
export function chooseConsentLanguage(team, preferredLanguages) {
  const languages = listConsentLanguages(team);
  return preferredLanguages.find(language => languages.includes(language)) ?? languages[0];
}

/** Returns what the visitor sees in `language`, as the properties that a signature stores. */
export function createConsentSnapshot(team, language, tickedPurposeIds) {
  return {
    language,
    consentTextSnapshot: team.consentTexts[language],
    purposes: team.consentPurposes.map(({id, channel, name, texts}) => ({
      id,
      channel,
      name,
      text: texts[language],
      isTicked: tickedPurposeIds.includes(id),
    })),
    privacyUrl: team.privacyUrl,
    isDoubleOptIn: team.isDoubleOptIn,
  };
}
