import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

import swagger, { type SwaggerTransform } from '@fastify/swagger';
import {
  accountSchema,
  applicationSchema,
  clubSchema,
  connectionSchema,
  ERROR_STATUSES,
  OAUTH_CLIENT_ID,
  opportunitySchema,
  playerDetailSchema,
  playerProfileSchema,
  playerSummarySchema,
  problemSchema,
  shortlistItemSchema,
  shortlistSchema,
  userSummarySchema,
  videoSchema,
} from '@lucarne/contracts';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';

import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import { createContext } from '../src/context';
import type { AccessPolicy } from '../src/http/access-policy';
import type { App } from '../src/http/app-type';
import { createTestEnvironment } from '../testing/test-environment';

const OUTPUT_PATH = fileURLToPath(new URL('../../../docs/openapi.json', import.meta.url));

const PROBLEM_RESPONSE = {
  description: 'An error',
  content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
};

/** Several routes return these, so the document defines each once. */
const SHARED_SCHEMAS = {
  Account: accountSchema,
  Application: applicationSchema,
  Club: clubSchema,
  Connection: connectionSchema,
  Opportunity: opportunitySchema,
  PlayerDetail: playerDetailSchema,
  PlayerProfile: playerProfileSchema,
  PlayerSummary: playerSummarySchema,
  Shortlist: shortlistSchema,
  ShortlistItem: shortlistItemSchema,
  UserSummary: userSummarySchema,
  Video: videoSchema,
};

const schemaRegistry = z.registry<{ id?: string }>();
for (const [id, schema] of Object.entries(SHARED_SCHEMAS)) schemaRegistry.add(schema, { id });
const transformSchemas = createJsonSchemaTransform({ schemaRegistry });

function describeAccess(access: AccessPolicy): string {
  if (access === 'public') return 'Needs no access token.';
  if (access === 'identity') return 'Needs an access token, with or without a role.';
  return `Roles: ${access.join(', ')}.`;
}

const transformRoute: SwaggerTransform = (input) => {
  const { schema, url } = transformSchemas(input);
  const access = input.route.config?.access ?? [];
  return {
    url,
    schema: {
      ...schema,
      tags: url.split('/').slice(1, 2),
      description: [describeAccess(access), schema.description].filter(Boolean).join(' '),
      security: access === 'public' ? [] : [{ oauth: [] }],
      'x-access': access,
      response: {
        ...(schema.response ?? {
          200: { description: 'The file', content: { '*/*': { schema: {} } } },
        }),
        default: PROBLEM_RESPONSE,
      },
    },
  };
};

function registerSwagger(app: App) {
  const problem = problemSchema.extend({ code: z.enum(Object.keys(ERROR_STATUSES)) });
  return app.register(swagger, {
    transform: transformRoute,
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Lucarne API',
        version: '1.0.0',
        description: 'Generated from the route schemas by `npm run generate:openapi`.',
      },
      components: {
        schemas: { Problem: z.toJSONSchema(problem) as object },
        securitySchemes: {
          oauth: {
            type: 'oauth2',
            description: `Requires PKCE (S256). The client ID is \`${OAUTH_CLIENT_ID}\`.`,
            flows: {
              authorizationCode: {
                authorizationUrl: '/auth/authorize',
                tokenUrl: '/auth/token',
                refreshUrl: '/auth/token',
                scopes: {},
              },
            },
          },
        },
      },
    },
  });
}

// The app handles no request, so it opens neither the database nor the media directory.
const config = parseConfig(createTestEnvironment('postgres://localhost/unused', tmpdir()));
const app = await createApp(createContext(config), registerSwagger);
await app.ready();

const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
await writeFile(OUTPUT_PATH, await format(JSON.stringify(app.swagger()), formatOptions));
