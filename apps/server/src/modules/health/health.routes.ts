import { sql } from 'kysely';
import { z } from 'zod';

import type { AppContext } from '../../context';
import type { App } from '../../http/app-type';

export function registerHealthRoutes(app: App, context: AppContext): void {
  app.get('/health', {
    config: { access: 'public' },
    logLevel: 'warn',
    schema: {
      summary: 'Answer 200 when PostgreSQL is reachable, and 503 otherwise',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: async () => {
      await sql`select 1`.execute(context.database);
      return { status: 'ok' as const };
    },
  });
}
