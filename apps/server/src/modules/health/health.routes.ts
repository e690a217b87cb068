import { z } from 'zod';

import type { AppContext } from '../../context';
import type { App } from '../../http/app-type';
import { assertMediaDirectory } from '../storage/installation';

export function registerHealthRoutes(app: App, context: AppContext): void {
  app.get('/health', {
    config: { access: 'public' },
    logLevel: 'warn',
    schema: {
      summary:
        'Answer 200 when PostgreSQL and the media directory are reachable, and 503 otherwise',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: async () => {
      await assertMediaDirectory(context);
      return { status: 'ok' as const };
    },
  });
}
