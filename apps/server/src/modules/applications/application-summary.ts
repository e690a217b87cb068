import type { ApplicationOpportunity, ApplicationSummary } from '@lucarne/contracts';
import { expressionBuilder, type InferResult } from 'kysely';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';

import { selectVisibleApplicant } from '../../access/application-visibility';
import { selectVisibleContact } from '../../access/opportunity-contact';
import { isUserVisible } from '../../access/user-visibility';
import type { AppContext } from '../../context';
import { getCityNameColumn } from '../../database/city-names';
import type { DB } from '../../database/schema.generated';
import { getCurrentDate } from '../../infrastructure/clock';
import { createClubSummary, selectClubSummary } from '../clubs/club-summary';
import { hasDateEnded } from '../opportunities/venue-date';
import { createPlayerSummary, selectPlayerSummary } from '../players/player-summary';
import { selectOwnApplications, type ApplicationActor } from './application-access';

const eb = expressionBuilder<DB, 'applications' | 'opportunities'>();

const HIDDEN_CLUB_FIELDS = {
  club: null,
  startTime: null,
  country: null,
  city: null,
  venueAddress: null,
  requirements: null,
  contactName: null,
  contactPhone: null,
  cancellationReason: null,
};

/** The fields of the opportunity that `actor` reads only while its club is visible. */
function selectVisibleClubFields(actor: ApplicationActor, currentDate: string) {
  return jsonObjectFrom(
    eb
      .selectFrom('clubs')
      .innerJoin('users', 'users.id', 'clubs.ownerUserId')
      .innerJoin('cities', 'cities.id', 'opportunities.cityId')
      .select([
        selectClubSummary().as('club'),
        `${getCityNameColumn(actor.language)} as city`,
        'opportunities.startTime',
        'opportunities.country',
        'opportunities.venueAddress',
        'opportunities.requirements',
        'opportunities.cancellationReason',
        ...selectVisibleContact(actor, currentDate),
      ])
      .whereRef('clubs.id', '=', 'opportunities.clubId')
      .where(isUserVisible(actor.userId)),
  );
}

export function selectApplicationSummaries(context: AppContext, actor: ApplicationActor) {
  const currentDate = getCurrentDate(context.clock);
  return selectOwnApplications(context, actor)
    .select([
      'applications.id',
      'applications.opportunityId',
      'applications.playerProfileId',
      'applications.message',
      'applications.status',
      'applications.attendanceStatus',
      'applications.isSeenByClub',
      'applications.outcome',
      'applications.createdAt',
      jsonBuildObject({
        id: eb.ref('opportunities.id'),
        title: eb.ref('opportunities.title'),
        type: eb.ref('opportunities.type'),
        status: eb.ref('opportunities.status'),
        eventDate: eb.ref('opportunities.eventDate'),
        isEventPast: hasDateEnded(context.clock, 'eventDate'),
        isCancelled: eb.ref('opportunities.isCancelled'),
        isRemoved: eb.ref('opportunities.isRemoved'),
      }).as('opportunity'),
      selectVisibleClubFields(actor, currentDate).as('clubFields'),
    ])
    .$if(actor.role === 'club', (query) =>
      query.select([
        'applications.privateNote',
        selectVisibleApplicant(actor, currentDate)
          .select(selectPlayerSummary(actor.language).as('summary'))
          .as('player'),
      ]),
    );
}

type ApplicationRow = InferResult<ReturnType<typeof selectApplicationSummaries>>[number];

function createApplicationOpportunity(
  context: AppContext,
  actor: ApplicationActor,
  { opportunity, clubFields }: ApplicationRow,
): ApplicationOpportunity {
  if (clubFields === null) return { ...opportunity, ...HIDDEN_CLUB_FIELDS };
  return {
    ...opportunity,
    ...clubFields,
    club: createClubSummary(context, actor, clubFields.club),
  };
}

export function createApplicationSummary(
  context: AppContext,
  actor: ApplicationActor,
  { player, ...row }: ApplicationRow,
): ApplicationSummary {
  const application = { ...row, opportunity: createApplicationOpportunity(context, actor, row) };
  if (actor.role === 'player') return application;
  if (!player) return { ...application, player: null, message: null };
  return { ...application, player: createPlayerSummary(context, actor, player) };
}
