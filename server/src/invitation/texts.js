export const INVITATION_TEXTS = {
  en: {
    title: 'Join your team',
    message: 'You are invited to capture leads with your team in the Fairjot app.',
    open: 'Open in Fairjot',
    manualSteps:
      'Nothing opens? Install Fairjot on your phone and open this link there, or choose “Join team” in the app and enter:',
    server: 'Server',
    code: 'Invite code',
    incomplete: 'This link is incomplete. Open the whole link, or ask your admin for a new one.',
    noScript: 'Copy this link, choose “Join team” in the app, and paste it as the invite code.',
  },
  de: {
    title: 'Ihrem Team beitreten',
    message: 'Sie sind eingeladen, mit Ihrem Team Leads in der Fairjot-App zu erfassen.',
    open: 'In Fairjot öffnen',
    manualSteps:
      'Nichts passiert? Installieren Sie Fairjot auf Ihrem Telefon und öffnen Sie diesen Link dort. Oder wählen Sie in der App „Beitreten“ und geben Sie ein:',
    server: 'Server',
    code: 'Einladungscode',
    incomplete:
      'Dieser Link ist unvollständig. Öffnen Sie den ganzen Link oder bitten Sie Ihren Admin um einen neuen.',
    noScript:
      'Kopieren Sie diesen Link, wählen Sie in der App „Beitreten“ und fügen Sie ihn als Einladungscode ein.',
  },
};
