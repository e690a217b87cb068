import {
  createChangesSchema,
  createPlayerProfileInputSchema,
  playerProfileSchema,
  scoutAgentProfileInputSchema,
  scoutAgentProfileSchema,
} from '@lucarne/contracts';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { parseInput } from '../../errors';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getCurrentDate } from '../../infrastructure/clock';
import { getPlayerProfile, savePlayerProfile } from './player-profiles.service';
import { getScoutAgentProfile, saveScoutAgentProfile } from './scout-agent-profiles.service';

const PROFILE_ROLES = ['player', 'scout', 'agent'] as const;
const profileSchema = z.union([playerProfileSchema, scoutAgentProfileSchema]);
const scoutAgentChangesSchema = createChangesSchema(scoutAgentProfileInputSchema);

export function registerProfileRoutes(app: App, context: AppContext): void {
  const createPlayerChangesSchema = () =>
    createChangesSchema(createPlayerProfileInputSchema(getCurrentDate(context.clock)));

  app.get('/profile', {
    config: { access: PROFILE_ROLES },
    schema: { summary: 'Get the caller’s profile', response: { 200: profileSchema } },
    handler: async (request) => {
      const actor = getActor(request);
      return actor.role === 'player'
        ? getPlayerProfile(context, actor)
        : getScoutAgentProfile(context, actor.userId);
    },
  });

  app.put('/profile', {
    config: { access: PROFILE_ROLES },
    schema: {
      summary: 'Update the given fields of the caller’s profile',
      body: z.union([createPlayerChangesSchema(), scoutAgentChangesSchema]),
      response: { 200: profileSchema },
    },
    // The rules depend on the caller's role and on the date, so the handler validates the body.
    validatorCompiler: () => () => true,
    handler: async (request) => {
      const actor = getActor(request);
      return actor.role === 'player'
        ? savePlayerProfile(context, actor, parseInput(createPlayerChangesSchema(), request.body))
        : saveScoutAgentProfile(
            context,
            actor.userId,
            parseInput(scoutAgentChangesSchema, request.body),
          );
    },
  });
}
