import type { Language, Position } from '../schemas/enums';

const en = {
  /** The names that differ from those of FOOTBALL_TERMS in the women's category. */
  womenPositions: {} as Partial<Record<Position, string>>,
  age: 'Age',
  birthYear: 'Year of birth',
  height: 'Height',
  weight: 'Weight',
  strongFoot: 'Strong foot',
  nationality: 'Nationality',
  secondNationality: 'Second nationality',
  genderCategory: 'Category',
  availability: 'Availability',
  available: 'Available',
  notAvailable: 'Not available',
  formatAvailableFrom: (date: string) => `From ${date}`,
  contract: 'Contract',
  formatContractEnd: (status: string, date: string) => `${status} until ${date}`,
  relocationCountries: 'Would move to',
  present: 'present',
};

const fr: typeof en = {
  womenPositions: {
    GK: 'Gardienne de but',
    CB: 'Défenseure centrale',
    FB: 'Latérale',
    DM: 'Milieu défensive',
    CM: 'Milieu centrale',
    AM: 'Milieu offensive',
    W: 'Ailière',
    ST: 'Buteuse',
  },
  age: 'Âge',
  birthYear: 'Génération',
  height: 'Taille',
  weight: 'Poids',
  strongFoot: 'Pied fort',
  nationality: 'Nationalité',
  secondNationality: 'Autre nationalité',
  genderCategory: 'Catégorie',
  availability: 'Disponibilité',
  available: 'Disponible',
  notAvailable: 'Indisponible',
  formatAvailableFrom: (date) => `À partir du ${date}`,
  contract: 'Contrat',
  formatContractEnd: (status, date) => `${status} jusqu’au ${date}`,
  relocationCountries: 'Mobilité',
  present: 'aujourd’hui',
};

/** The text of `formatPlayer`. */
export const PROFILE_TEXT: Record<Language, typeof en> = { en, fr };
