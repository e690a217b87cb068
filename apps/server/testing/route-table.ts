import type { z } from 'zod';

import { createApp } from '../src/app';
import type { AppContext } from '../src/context';
import type { AccessPolicy } from '../src/http/access-policy';

export interface Route {
  /** Such as `GET /players/:id`. */
  name: string;
  method: string;
  url: string;
  access: AccessPolicy;
  schema: { querystring?: z.ZodObject; body?: z.ZodType };
}

/** Every route that the API registers, without the automatic `HEAD` routes. */
export async function listRoutes(context: AppContext): Promise<Route[]> {
  const routes: Route[] = [];
  const app = await createApp(context, (observedApp) => {
    observedApp.addHook('onRoute', ({ url, ...options }) => {
      const access = options.config?.access ?? [];
      const schema = (options.schema ?? {}) as Route['schema'];
      for (const method of [options.method].flat()) {
        routes.push({ name: `${method} ${url}`, method, url, access, schema });
      }
    });
  });
  await app.close();
  return routes.filter((route) => route.method !== 'HEAD');
}
