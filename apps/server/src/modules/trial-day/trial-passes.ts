import { ADULT_AGE, calculateAge, type Application, type Language } from '@lucarne/contracts';

import { isUserActive } from '../../access/user-visibility';
import { createViewer, VIEWER_COLUMNS, type UserViewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import { getCityNameColumn } from '../../database/city-names';
import { getCurrentDate } from '../../infrastructure/clock';
import { selectVenueDate } from '../opportunities/venue-date';
import { createPassCode } from './pass-code';
import { selectRoster } from './roster-queries';

const PASS_TOKEN_PATTERN = /^[0-9a-f]{32}$/;

/** The events that are neither cancelled nor over, each with the viewer columns of its club. */
export function selectUpcomingEvents({ database, clock }: AppContext) {
  return database
    .selectFrom('opportunities')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .innerJoin('users', 'users.id', 'clubs.ownerUserId')
    .select(['opportunities.id as opportunityId', ...VIEWER_COLUMNS])
    .where('opportunities.isCancelled', '=', false)
    .where('opportunities.eventDate', '>=', selectVenueDate(clock))
    .where(isUserActive());
}

/** The applications with a valid pass, for an event of `selectUpcomingEvents`. */
export function selectPassHolders(context: AppContext, club: UserViewer, opportunityId: string) {
  return selectRoster(context, club, opportunityId).where(
    'applications.attendanceStatus',
    'is distinct from',
    'declined',
  );
}

async function findValidPass(
  context: AppContext,
  column: 'applications.id' | 'applications.trialPassToken',
  value: string,
) {
  const event = await selectUpcomingEvents(context)
    .innerJoin('applications', 'applications.opportunityId', 'opportunities.id')
    .where(column, '=', value)
    .where('applications.status', '=', 'accepted')
    .executeTakeFirst();
  if (event === undefined) return undefined;

  return selectPassHolders(context, createViewer(event), event.opportunityId)
    .select([
      'applications.opportunityId',
      'applications.trialPassToken as token',
      'users.displayName',
      'playerProfiles.birthDate',
    ])
    .$narrowType<{ birthDate: string }>()
    .where(column, '=', value)
    .executeTakeFirst();
}

/** The caller has checked that the application is the player's own. */
export async function getTrialPassFields(
  context: AppContext,
  applicationId: string,
): Promise<Pick<Application, 'trialPassUrl' | 'trialPassCode'>> {
  const pass = await findValidPass(context, 'applications.id', applicationId);
  if (pass === undefined) return { trialPassUrl: null, trialPassCode: null };
  return {
    trialPassUrl: `${context.config.publicUrl}/pass/${pass.token}`,
    trialPassCode: createPassCode(pass.token),
  };
}

/** French forms put the surname first, in capitals: "DIALLO Mamadou". */
function getFirstName(displayName: string): string | undefined {
  const words = displayName.split(' ');
  return words.find((word) => word !== word.toUpperCase()) ?? words[0];
}

/** What anyone who holds `token` may read. Undefined for an unknown token and an invalid pass alike. */
export async function findPublicPass(context: AppContext, token: string, language: Language) {
  if (!PASS_TOKEN_PATTERN.test(token)) return undefined;
  const pass = await findValidPass(context, 'applications.trialPassToken', token);
  if (pass === undefined) return undefined;

  const event = await context.database
    .selectFrom('opportunities')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .innerJoin('users', 'users.id', 'clubs.ownerUserId')
    .innerJoin('cities', 'cities.id', 'opportunities.cityId')
    .select([
      'clubs.name as clubName',
      'users.isVerified as isClubVerified',
      'opportunities.eventDate',
      'opportunities.venueAddress',
      'cities.country',
      `${getCityNameColumn(language)} as city`,
    ])
    .$narrowType<{ eventDate: string }>()
    .where('opportunities.id', '=', pass.opportunityId)
    .executeTakeFirst();
  const isAdult = calculateAge(pass.birthDate, getCurrentDate(context.clock)) >= ADULT_AGE;
  const firstName = isAdult ? getFirstName(pass.displayName) : undefined;
  return event && { ...event, firstName, code: createPassCode(token) };
}
