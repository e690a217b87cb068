import { fileURLToPath } from 'node:url';

import { Eta } from 'eta';

// This module is in the root of src/ so that the same relative path is valid from dist/server.js.
export const VIEWS_DIRECTORY = fileURLToPath(new URL('./views', import.meta.url));

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true });

/** `<%= %>` escapes its value. `<%~ %>` does not, and must never receive text from a user. */
export function renderView(viewName: string, data: object): string {
  return eta.render(viewName, data);
}
