import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

import { runEntryPoint } from '../src/startup';
import { createMigratedDatabase } from '../testing/databases';

const OUTPUT_PATH = fileURLToPath(new URL('../src/database/schema.generated.ts', import.meta.url));

await runEntryPoint(async () => {
  const temporaryDatabase = await createMigratedDatabase();
  const dialect = new PostgresDialect();
  const database = await dialect.introspector.connect({
    connectionString: temporaryDatabase.url,
    dialect,
  });

  const source = await generate({
    db: database,
    dialect,
    outFile: null,
    camelCase: true,
    includePattern: 'public.*',
    // These match the type parsers in database/client.ts.
    typeMapping: { date: 'string', timestamptz: 'string', int8: 'number' },
    customImports: {
      CoveredCost: '@lucarne/contracts',
      OpportunityChange: '@lucarne/contracts',
      Level: '@lucarne/contracts',
      NotificationType: '@lucarne/contracts',
      Position: '@lucarne/contracts',
    },
    overrides: {
      columns: {
        'notifications.type': 'NotificationType',
        // node-postgres does not parse arrays of enums, so these columns are text[].
        'player_profiles.positions': 'Generated<Position[]>',
        'career_entries.positions': 'Position[]',
        'opportunities.positions': 'Position[]',
        'opportunities.levels': 'Level[]',
        'opportunities.covered_costs': 'Generated<CoveredCost[]>',
        'application_history_entries.changes': 'OpportunityChange[] | null',
      },
    },
  });
  await database.destroy();
  await temporaryDatabase.drop();

  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(source, formatOptions));
});
