import {
  meetsAgeLimits,
  type Invitation,
  type InvitationInput,
  type InvitationOption,
} from '@lucarne/contracts';
import type { InferResult, NotNull } from 'kysely';

import type { ClubActor } from '../../access/actor';
import { meetsAgeRule } from '../../access/age-rules';
import { isPlayerVisible } from '../../access/player-visibility';
import { runInTransaction, type AppContext } from '../../context';
import { AppError, createNotFoundError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { notifyUsers } from '../notifications/notification-creation';
import { hasDateEnded } from '../opportunities/venue-date';
import { getAgeFields } from '../players/player-summary';

/** Throws unless `club` may contact the player. In a transaction, it also delays their deletion. */
async function getInvitee(context: AppContext, club: ClubActor, profileId: string) {
  const currentDate = getCurrentDate(context.clock);
  const { userId, birthDate, isContactAllowed } = await context.database
    .selectFrom('playerProfiles')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select((eb) => [
      'playerProfiles.userId',
      'playerProfiles.birthDate',
      eb.parens(meetsAgeRule(club, 'contact', currentDate)).as('isContactAllowed'),
    ])
    .where('playerProfiles.id', '=', profileId)
    .where(isPlayerVisible(club, currentDate))
    .forKeyShare('users')
    .$narrowType<{ birthDate: NotNull }>()
    .executeTakeFirstOrThrow(() => new AppError('profile_unavailable'));
  if (!isContactAllowed) throw new AppError('invitation_not_allowed');
  return { userId, ...getAgeFields(context, birthDate) };
}

/** The club's opportunities, with the player's application and invitation to each. */
function selectOwnOpportunities(
  { database, clock }: AppContext,
  club: ClubActor,
  profileId: string,
) {
  return database
    .selectFrom('opportunities')
    .leftJoin('applications', (join) =>
      join
        .onRef('applications.opportunityId', '=', 'opportunities.id')
        .on('applications.playerProfileId', '=', profileId),
    )
    .leftJoin('invitations', (join) =>
      join
        .onRef('invitations.opportunityId', '=', 'opportunities.id')
        .on('invitations.playerProfileId', '=', profileId),
    )
    .select([
      'opportunities.id as opportunityId',
      'opportunities.title',
      'opportunities.status',
      'opportunities.eventDate',
      'opportunities.minAge',
      'opportunities.maxAge',
      'opportunities.minBirthYear',
      'opportunities.maxBirthYear',
      hasDateEnded(clock, 'deadline').as('isDeadlinePassed'),
      'applications.id as applicationId',
      'invitations.createdAt as invitedAt',
    ])
    .where('opportunities.clubId', '=', club.clubId);
}

type OpportunityRow = InferResult<ReturnType<typeof selectOwnOpportunities>>[number];

function getInvitationState(
  opportunity: OpportunityRow,
  invitee: { age: number; birthYear: number },
): InvitationOption['state'] {
  if (opportunity.applicationId !== null) return 'applied';
  if (opportunity.invitedAt !== null) return 'invited';
  return meetsAgeLimits(invitee, opportunity) ? 'available' : 'age_out_of_range';
}

/** The nearest event first. The limit on open opportunities bounds the list. */
export async function listInvitationOptions(
  context: AppContext,
  club: ClubActor,
  profileId: string,
): Promise<InvitationOption[]> {
  const invitee = await getInvitee(context, club, profileId);
  const opportunities = await selectOwnOpportunities(context, club, profileId)
    .where('opportunities.status', '=', 'open')
    .orderBy('opportunities.eventDate')
    .orderBy('opportunities.id')
    .$narrowType<{ eventDate: NotNull }>()
    .execute();
  return opportunities
    .filter((opportunity) => !opportunity.isDeadlinePassed)
    .map((opportunity) => ({ ...opportunity, state: getInvitationState(opportunity, invitee) }));
}

function assertInvitable(opportunity: OpportunityRow, state: InvitationOption['state']): void {
  if (opportunity.status === 'draft') throw new AppError('opportunity_not_published');
  if (opportunity.status === 'closed') throw new AppError('opportunity_closed');
  if (opportunity.isDeadlinePassed) throw new AppError('deadline_passed');
  if (state === 'applied') throw new AppError('invitee_already_applied');
  if (state === 'age_out_of_range') throw new AppError('invitee_age_out_of_range');
}

export function invitePlayer(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  { playerProfileId }: InvitationInput,
): Promise<Invitation> {
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    const invitee = await getInvitee(transactionContext, club, playerProfileId);
    const opportunity = await selectOwnOpportunities(transactionContext, club, playerProfileId)
      .where('opportunities.id', '=', opportunityId)
      .executeTakeFirstOrThrow(createNotFoundError);
    const createdAt = opportunity.invitedAt ?? getTimestamp(context.clock);
    const invitation = { opportunityId, playerProfileId, createdAt };
    if (opportunity.invitedAt !== null) return invitation;
    assertInvitable(opportunity, getInvitationState(opportunity, invitee));

    await consumeRateLimit(transactionContext, 'invitation', club.userId);
    await database
      .insertInto('invitations')
      .values(invitation)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await notifyUsers(database, [invitee.userId], {
      type: 'opportunity_invitation',
      opportunityId,
      senderUserId: club.userId,
      createdAt,
    });
    return invitation;
  });
}
