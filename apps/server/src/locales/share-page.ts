import type { Language } from '@lucarne/contracts';

const en = {
  formatAge: (age: number) => `${age} years`,
  videos: 'Highlights',
  formatShirtNumber: (shirtNumber: number) => `Shirt no. ${shirtNumber}`,
  formatLightVersion: (size: string) => `Use less data: watch in 360p (${size})`,
  attributes: 'Details',
  positions: 'Positions',
  career: 'Career',
  statisticsNotice: 'Statistics reported by the player.',
  objectives: 'Objectives',
  contactHint: 'Are you a scout, a club or an agent? Find this player in the Lucarne app.',
  openInApp: 'Open in Lucarne',
  unavailableHint: 'Check that the link is complete, or ask the player for a new one.',
};

const fr: typeof en = {
  formatAge: (age) => `${age}\u00a0ans`,
  videos: 'Vidéos',
  formatShirtNumber: (shirtNumber) => `Maillot n°\u00a0${shirtNumber}`,
  formatLightVersion: (size) => `Moins de données\u00a0: voir en 360p (${size})`,
  attributes: 'Informations',
  positions: 'Postes',
  career: 'Parcours',
  statisticsNotice: 'Statistiques déclarées par le joueur ou la joueuse.',
  objectives: 'Objectifs',
  contactHint:
    'Vous êtes recruteur, club ou agent\u00a0? Retrouvez ce profil dans l’application Lucarne.',
  openInApp: 'Ouvrir dans Lucarne',
  unavailableHint: 'Vérifiez que le lien est complet, ou demandez-en un nouveau au joueur.',
};

export const SHARE_PAGE_TEXT: Record<Language, typeof en> = { en, fr };
