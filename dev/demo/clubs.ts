import type { ClubInput, OpportunityInput } from '@lucarne/contracts';

import { CITIES } from './cities';

export type DemoOpportunity = Partial<OpportunityInput> & { daysUntilEvent: number };

export interface DemoClub extends Omit<ClubInput, 'logoId'> {
  isVerified?: boolean;
  opportunities: DemoOpportunity[];
}

export const LOGIN_CLUB: DemoClub = {
  name: 'FC Confluence',
  isVerified: true,
  kind: 'club',
  cityId: CITIES.lyon,
  level: 'semi-pro',
  description:
    'A semi-professional club in the south of Lyon. Half of our first team came through an open trial.',
  opportunities: [
    {
      title: 'Women’s first team: midfielders',
      type: 'recruitment',
      description: 'Three evening sessions with the squad.',
      positions: ['CM', 'AM'],
      levels: ['semi-pro', 'pro'],
      genderCategory: 'women',
      minAge: 18,
      daysUntilEvent: 45,
    },
  ],
};

/** The trial of `LOGIN_CLUB` that has applicants. */
export const OPEN_TRIAL: DemoOpportunity = {
  title: 'Open trial for the senior squad',
  type: 'trial',
  description: 'A morning of drills, then two 30-minute matches in front of the coaching staff.',
  requirements: 'Boots for artificial grass, shin pads and an identity document.',
  levels: ['amateur', 'academy', 'semi-pro'],
  genderCategory: 'men',
  minAge: 17,
  maxAge: 26,
  startTime: '09:30',
  venueAddress: 'Stade des Deux Rives, pitch 2',
  places: 3,
  daysUntilEvent: 21,
};

export const OTHER_CLUBS: DemoClub[] = [
  {
    name: 'Académie du Baobab',
    isVerified: true,
    kind: 'academy',
    cityId: CITIES.dakar,
    level: 'academy',
    description: 'Centre de formation avec internat et suivi scolaire.',
    opportunities: [
      {
        title: 'Détection U19, tous postes',
        type: 'event',
        description: 'Tests physiques le matin, oppositions l’après-midi.',
        levels: ['amateur', 'academy'],
        genderCategory: 'men',
        minAge: 15,
        maxAge: 18,
        places: 20,
        daysUntilEvent: 14,
      },
    ],
  },
  {
    name: 'Espoirs de la Lagune',
    kind: 'club',
    cityId: CITIES.abidjan,
    level: 'amateur',
    description: 'Club de quartier de Treichville, ouvert à toutes et à tous.',
    opportunities: [
      {
        title: 'Journée portes ouvertes',
        type: 'event',
        description: 'Venez vous entraîner avec nos équipes.',
        levels: ['amateur'],
        genderCategory: 'mixed',
        daysUntilEvent: 28,
      },
    ],
  },
  {
    name: 'Alpes Sud FC',
    kind: 'club',
    cityId: CITIES.grenoble,
    level: 'semi-pro',
    description: 'Club formateur de l’agglomération grenobloise.',
    opportunities: [
      {
        title: 'Essai attaquants et ailiers',
        type: 'trial',
        description: 'Une semaine d’essai avec le groupe senior.',
        positions: ['ST', 'W'],
        levels: ['academy', 'semi-pro'],
        genderCategory: 'men',
        minAge: 18,
        maxAge: 23,
        startTime: '18:00',
        places: 4,
        daysUntilEvent: 14,
      },
    ],
  },
  {
    name: 'Royal Canal Bruxelles',
    kind: 'club',
    cityId: CITIES.brussels,
    level: 'pro',
    description: 'A professional club with an under-23 squad.',
    opportunities: [
      {
        title: 'Under-23 squad: defenders',
        type: 'recruitment',
        description: 'Ten days with the squad. The club pays for travel and lodging.',
        positions: ['CB', 'FB'],
        levels: ['semi-pro', 'pro'],
        genderCategory: 'men',
        minAge: 18,
        maxAge: 22,
        places: 2,
        daysUntilEvent: 35,
      },
    ],
  },
  {
    name: 'Atlas Océan SC',
    kind: 'club',
    cityId: CITIES.casablanca,
    level: 'pro',
    description: 'Club professionnel de Casablanca.',
    opportunities: [
      {
        title: 'Recrutement d’un gardien',
        type: 'recruitment',
        description: 'Contrat d’une saison, renouvelable.',
        positions: ['GK'],
        levels: ['pro'],
        genderCategory: 'men',
        minAge: 21,
        places: 1,
        daysUntilEvent: 52,
      },
    ],
  },
];
