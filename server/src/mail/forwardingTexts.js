import {LIMITS} from '@fairjot/domain';

export const INVITATION_LIFETIME_DAYS = 14;
const LINK_DAY_COUNT = LIMITS.forwardLinkDays;

const ENGLISH_TEXTS = {
  invitation: teamName => ({
    subject: `Receive trade fair leads from ${teamName}`,
    body: `The trade fair team of ${teamName} would like to forward leads to you by email. You need no account for this.\n\nIf you do not expect this email, you can ignore it. You will then get no leads.`,
    linkTitle: 'Confirm your email address',
    linkDetail: `The link works for ${INVITATION_LIFETIME_DAYS} days.`,
  }),
  subject: leadLabel => `Lead for you: ${leadLabel}`,
  introduction: (senderName, eventName) =>
    senderName
      ? `${senderName} has forwarded you a lead from ${eventName}.`
      : `The trade fair team has forwarded you a lead from ${eventName}.`,
  linkTitle: 'Conversation report',
  linkDetail: 'PDF with notes, photos and sketches',
  notice: `The link works for ${LINK_DAY_COUNT} days. The attached vCard adds the lead to your contacts.`,
  unsubscribe: 'Stop receiving leads',
  pages: {
    invitation: (teamName, email) => ({
      title: 'Receive leads by email?',
      message: `The trade fair team of ${teamName} would like to forward leads to ${email}. Each email has a link to stop them.`,
      submitLabel: 'Confirm my address',
    }),
    confirmed: teamName => ({
      title: 'Your address is confirmed',
      message: `The trade fair team of ${teamName} can now forward leads to you. You can close this page.`,
    }),
    invitationExpired: teamName => ({
      title: 'This invitation is no longer valid',
      message: `Ask the trade fair team of ${teamName} for a new one.`,
    }),
    unsubscription: teamName => ({
      title: 'No more leads?',
      message: `The trade fair team of ${teamName} will no longer be able to forward leads to you, and the links that you have received will stop working.`,
      submitLabel: 'Stop receiving leads',
    }),
    unsubscribed: teamName => ({
      title: 'You will get no more leads',
      message: `To receive them again, ask the trade fair team of ${teamName} for a new invitation.`,
    }),
    leadUnavailable: teamName => ({
      title: 'This lead is no longer available',
      message: `A link works for ${LINK_DAY_COUNT} days, as long as ${teamName} keeps the lead and you receive leads. If you still need it, reply to the email.`,
    }),
    downloadLimit: () => ({
      title: 'Too many downloads',
      message: 'This report has been downloaded very often. Try again in an hour.',
    }),
  },
};

const GERMAN_TEXTS = {
  invitation: teamName => ({
    subject: `Messe-Leads von ${teamName} erhalten`,
    body: `Das Messeteam von ${teamName} möchte Ihnen Leads per E-Mail weiterleiten. Sie brauchen dafür kein Konto.\n\nFalls Sie diese E-Mail nicht erwarten, können Sie sie ignorieren. Sie erhalten dann keine Leads.`,
    linkTitle: 'E-Mail-Adresse bestätigen',
    linkDetail: `Der Link ist ${INVITATION_LIFETIME_DAYS} Tage gültig.`,
  }),
  subject: leadLabel => `Lead für Sie: ${leadLabel}`,
  introduction: (senderName, eventName) =>
    senderName
      ? `${senderName} hat Ihnen einen Lead von der Messe „${eventName}“ weitergeleitet.`
      : `Das Messeteam hat Ihnen einen Lead von der Messe „${eventName}“ weitergeleitet.`,
  linkTitle: 'Gesprächsbericht',
  linkDetail: 'PDF mit Notizen, Fotos und Skizzen',
  notice: `Der Link ist ${LINK_DAY_COUNT} Tage gültig. Mit der angehängten vCard speichern Sie den Lead in Ihren Kontakten.`,
  unsubscribe: 'Keine Leads mehr erhalten',
  pages: {
    invitation: (teamName, email) => ({
      title: 'Leads per E-Mail erhalten?',
      message: `Das Messeteam von ${teamName} möchte Leads an ${email} weiterleiten. In jeder E-Mail können Sie das beenden.`,
      submitLabel: 'Meine Adresse bestätigen',
    }),
    confirmed: teamName => ({
      title: 'Ihre Adresse ist bestätigt',
      message: `Das Messeteam von ${teamName} kann Ihnen jetzt Leads weiterleiten. Sie können diese Seite schließen.`,
    }),
    invitationExpired: teamName => ({
      title: 'Diese Einladung ist nicht mehr gültig',
      message: `Bitten Sie das Messeteam von ${teamName} um eine neue.`,
    }),
    unsubscription: teamName => ({
      title: 'Keine Leads mehr?',
      message: `Das Messeteam von ${teamName} kann Ihnen dann keine Leads mehr weiterleiten, und die Links, die Sie erhalten haben, werden ungültig.`,
      submitLabel: 'Keine Leads mehr erhalten',
    }),
    unsubscribed: teamName => ({
      title: 'Sie erhalten keine Leads mehr',
      message: `Wenn Sie wieder Leads erhalten möchten, bitten Sie das Messeteam von ${teamName} um eine neue Einladung.`,
    }),
    leadUnavailable: teamName => ({
      title: 'Dieser Lead ist nicht mehr verfügbar',
      message: `Ein Link ist ${LINK_DAY_COUNT} Tage gültig, solange ${teamName} den Lead speichert und Sie Leads erhalten. Wenn Sie ihn noch brauchen, antworten Sie auf die E-Mail.`,
    }),
    downloadLimit: () => ({
      title: 'Zu viele Downloads',
      message:
        'Dieser Bericht wurde sehr oft heruntergeladen. Versuchen Sie es in einer Stunde noch einmal.',
    }),
  },
};

export const FORWARDING_TEXTS = {en: ENGLISH_TEXTS, de: GERMAN_TEXTS};
