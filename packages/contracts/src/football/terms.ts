import type {
  ContractStatus,
  GenderCategory,
  Language,
  Level,
  Position,
  StrongFoot,
} from '../schemas/enums';
import type { CareerStatistics } from './career';

type FootballTerms = {
  positions: Record<Position, string>;
  positionAbbreviations: Record<Position, string>;
  levels: Record<Level, string>;
  feet: Record<StrongFoot, string>;
  genderCategories: Record<GenderCategory, string>;
  contractStatuses: Record<ContractStatus, string>;
  statistics: Record<keyof CareerStatistics, string>;
};

/** The labels that the app, the CV and the share page have in common. */
export const FOOTBALL_TERMS: Record<Language, FootballTerms> = {
  en: {
    positions: {
      GK: 'Goalkeeper',
      CB: 'Centre-back',
      FB: 'Full-back',
      DM: 'Defensive midfielder',
      CM: 'Central midfielder',
      AM: 'Attacking midfielder',
      W: 'Winger',
      ST: 'Striker',
    },
    positionAbbreviations: {
      GK: 'GK',
      CB: 'CB',
      FB: 'FB',
      DM: 'DM',
      CM: 'CM',
      AM: 'AM',
      W: 'W',
      ST: 'ST',
    },
    levels: { amateur: 'Amateur', academy: 'Academy', 'semi-pro': 'Semi-pro', pro: 'Pro' },
    feet: { left: 'Left', right: 'Right', both: 'Both' },
    genderCategories: { men: 'Men', women: 'Women', mixed: 'Mixed' },
    contractStatuses: {
      free_agent: 'Free agent',
      under_contract: 'Under contract',
      on_loan: 'On loan',
    },
    statistics: {
      appearanceCount: 'Matches',
      goalCount: 'Goals',
      assistCount: 'Assists',
      cleanSheetCount: 'Clean sheets',
    },
  },
  fr: {
    positions: {
      GK: 'Gardien de but',
      CB: 'Défenseur central',
      FB: 'Latéral',
      DM: 'Milieu défensif',
      CM: 'Milieu central',
      AM: 'Milieu offensif',
      W: 'Ailier',
      ST: 'Buteur',
    },
    positionAbbreviations: {
      GK: 'G',
      CB: 'DC',
      FB: 'LAT',
      DM: 'MDC',
      CM: 'MC',
      AM: 'MOC',
      W: 'AIL',
      ST: 'BU',
    },
    levels: {
      amateur: 'Amateur',
      academy: 'Centre de formation',
      'semi-pro': 'Semi-pro',
      pro: 'Pro',
    },
    feet: { left: 'Gauche', right: 'Droit', both: 'Les deux' },
    genderCategories: { men: 'Masculin', women: 'Féminin', mixed: 'Mixte' },
    contractStatuses: { free_agent: 'Libre', under_contract: 'Sous contrat', on_loan: 'En prêt' },
    statistics: {
      appearanceCount: 'Matchs',
      goalCount: 'Buts',
      assistCount: 'Passes\u00a0déc.',
      cleanSheetCount: 'Clean sheets',
    },
  },
};

/** Returns the abbreviations, such as "ST, W". */
export function formatPositions(positions: Position[], language: Language): string {
  return positions
    .map((position) => FOOTBALL_TERMS[language].positionAbbreviations[position])
    .join(', ');
}
