import type { Language } from '@lucarne/contracts';

const en = {
  formatAge: (age: number) => `${age} years`,
  age: 'Age',
  birthYear: 'Year of birth',
  height: 'Height',
  weight: 'Weight',
  strongFoot: 'Strong foot',
  level: 'Level',
  available: 'Available',
  videos: 'Highlights',
  formatShirtNumber: (shirtNumber: number) => `Shirt no. ${shirtNumber}`,
  positions: 'Positions',
  career: 'Career',
  present: 'present',
  appearances: 'Matches',
  goals: 'Goals',
  assists: 'Assists',
  statisticsNotice: 'Statistics reported by the player.',
  objectives: 'Objectives',
  contactHint: 'Are you a scout, a club or an agent? Find this player in the Lucarne app.',
  openInApp: 'Open in Lucarne',
  unavailableHint: 'Check that the link is complete, or ask the player for a new one.',
};

const fr: typeof en = {
  formatAge: (age) => `${age}\u00a0ans`,
  age: 'Âge',
  birthYear: 'Génération',
  height: 'Taille',
  weight: 'Poids',
  strongFoot: 'Pied fort',
  level: 'Niveau',
  available: 'Disponible',
  videos: 'Vidéos',
  formatShirtNumber: (shirtNumber) => `Maillot n°\u00a0${shirtNumber}`,
  positions: 'Postes',
  career: 'Parcours',
  present: 'aujourd’hui',
  appearances: 'Matchs',
  goals: 'Buts',
  assists: 'Passes décisives',
  statisticsNotice: 'Statistiques déclarées par le joueur ou la joueuse.',
  objectives: 'Objectifs',
  contactHint:
    'Vous êtes recruteur, club ou agent\u00a0? Retrouvez ce profil dans l’application Lucarne.',
  openInApp: 'Ouvrir dans Lucarne',
  unavailableHint: 'Vérifiez que le lien est complet, ou demandez-en un nouveau au joueur.',
};

export const SHARE_PAGE_TEXT: Record<Language, typeof en> = { en, fr };
