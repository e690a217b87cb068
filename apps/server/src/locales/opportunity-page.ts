import type { Language } from '@lucarne/contracts';

const en = {
  verified: 'Verified',
  unverified: 'Not verified',
  unverifiedHint: 'Lucarne has not checked that this account belongs to the club it names.',
  free: 'Free',
  formatDeadline: (date: string) => `Apply by ${date}`,
  deadlinePassed: 'The deadline to apply has passed',
  description: 'Description',
  requirements: 'Requirements',
  safetyWarning:
    'This text mentions money, secrecy or contact outside Lucarne. Don’t pay, and apply only in the app.',
  openInApp: 'Open in Lucarne',
  installHint:
    'No app yet? Install Lucarne, then tap this button again. This opportunity opens once you have signed up.',
  unavailable: {
    title: 'This opportunity is not open',
    message:
      'It may be closed or cancelled, or the link may be incomplete. Find other trials in the Lucarne app.',
  },
};

const fr: typeof en = {
  verified: 'Vérifié',
  unverified: 'Non vérifié',
  unverifiedHint: 'Lucarne n’a pas vérifié que ce compte appartient au club indiqué.',
  free: 'Gratuit',
  formatDeadline: (date) => `Postulez jusqu’au ${date}`,
  deadlinePassed: 'La date limite de candidature est dépassée',
  description: 'Description',
  requirements: 'Conditions',
  safetyWarning:
    'Ce texte parle d’argent, de secret ou de contact hors de Lucarne. Ne payez pas, et postulez uniquement dans l’application.',
  openInApp: 'Ouvrir dans Lucarne',
  installHint:
    'Pas encore l’application\u00a0? Installez Lucarne, puis touchez de nouveau ce bouton. Cette opportunité s’ouvrira après votre inscription.',
  unavailable: {
    title: 'Cette opportunité n’est pas ouverte',
    message:
      'Elle est peut-être clôturée ou annulée, ou le lien est incomplet. Retrouvez d’autres essais dans l’application Lucarne.',
  },
};

export const OPPORTUNITY_PAGE_TEXT: Record<Language, typeof en> = { en, fr };
