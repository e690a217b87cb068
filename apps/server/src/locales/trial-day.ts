import type { Language } from '@lucarne/contracts';

const en = {
  pass: {
    title: 'Trial pass',
    valid: 'This pass is valid',
    verified: 'Verified club',
    unverified: 'Not verified',
    unverifiedHint:
      'Lucarne has not checked that this account belongs to the club it names. Ask the club through its official website or its federation before travelling.',
    player: 'Player',
    date: 'Date',
    venue: 'Venue',
    code: 'Pass code',
    codeHint: 'The pass that you hold must show the same code, club, date and venue.',
    free: 'This trial is free.',
    freeHint: 'Never pay anyone for a place, a licence, travel or a visa.',
    noVisa: 'This pass is not a visa document.',
    noVisaHint: 'It is not a contract, and gives no right to enter or work in any country.',
    invalid: 'This pass is not valid',
  },
  roster: {
    columns: {
      bibNumber: 'Bib',
      name: 'Name',
      birthYear: 'Year of birth',
      positions: 'Positions',
      arrivalTime: 'Arrival time',
      trialPassCode: 'Pass code',
      isConfirmed: 'Confirmed',
      isCheckedIn: 'Checked in',
      rating: 'Rating',
      privateNote: 'Private note',
      outcome: 'Result',
    },
    yes: 'Yes',
    no: 'No',
    outcomes: { called_back: 'Called back', not_retained: 'Not retained' },
  },
};

const fr: typeof en = {
  pass: {
    title: 'Convocation',
    valid: 'Cette convocation est valide',
    verified: 'Club vérifié',
    unverified: 'Non vérifié',
    unverifiedHint:
      'Lucarne n’a pas vérifié que ce compte appartient au club indiqué. Renseignez-vous sur le site officiel du club ou auprès de sa fédération avant tout déplacement.',
    player: 'Prénom',
    date: 'Date',
    venue: 'Lieu',
    code: 'Code de la convocation',
    codeHint:
      'La convocation que vous avez en main doit porter le même code, le même club, la même date et le même lieu.',
    free: 'Cette détection est gratuite.',
    freeHint: 'Ne payez jamais personne pour une place, une licence, un voyage ou un visa.',
    noVisa: 'Cette convocation n’est pas un document de visa.',
    noVisaHint:
      'Ce n’est pas un contrat, et elle ne donne aucun droit d’entrer ou de travailler dans un pays.',
    invalid: 'Cette convocation n’est pas valide',
  },
  roster: {
    columns: {
      bibNumber: 'Dossard',
      name: 'Nom',
      birthYear: 'Année de naissance',
      positions: 'Postes',
      arrivalTime: 'Rendez-vous',
      trialPassCode: 'Code de convocation',
      isConfirmed: 'Présence confirmée',
      isCheckedIn: 'Présence pointée',
      rating: 'Évaluation',
      privateNote: 'Note privée',
      outcome: 'Résultat',
    },
    yes: 'Oui',
    no: 'Non',
    outcomes: { called_back: 'À revoir', not_retained: 'Profil non retenu' },
  },
};

export const TRIAL_DAY_TEXT: Record<Language, typeof en> = { en, fr };
