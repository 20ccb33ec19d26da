import {createDefaultConsentTexts} from '@fairjot/domain';

/** Teams that registered under format version 1 started with one of these texts. */
function createBundledTexts(teamName) {
  return {
    de: `Ich willige ein, dass ${teamName} meine Kontaktdaten und die Notizen zu unserem Gespräch speichert und mich per E-Mail oder Telefon über Produkte und Leistungen informiert. Diese Einwilligung kann ich jederzeit mit Wirkung für die Zukunft widerrufen.`,
    en: `I agree that ${teamName} may store my contact details and the notes from our conversation, and may contact me about its products and services by email or phone. I can withdraw this consent at any time with effect for the future.`,
  };
}

function listDefaultTexts(teamName) {
  const groups = [
    ...Object.values(createDefaultConsentTexts(teamName)),
    createBundledTexts(teamName),
  ];
  return groups.flatMap(Object.values);
}

/** Default texts follow the team's name. Those that an admin has edited stay. */
export function renameConsentSettings({name, consentTexts, consentPurposes}, newName) {
  const [oldTexts, newTexts] = [name, newName].map(listDefaultTexts);
  const renameTexts = texts =>
    Object.fromEntries(
      Object.entries(texts).map(([language, text]) => [
        language,
        newTexts[oldTexts.indexOf(text)] ?? text,
      ]),
    );
  return {
    consentTexts: renameTexts(consentTexts),
    consentPurposes: consentPurposes.map(purpose => ({
      ...purpose,
      texts: renameTexts(purpose.texts),
    })),
  };
}
