import { createApp } from './app';
import { parseConfig } from './config';
import { createContext } from './context';
import { migrateDatabase } from './database/migrate';
import { runEntryPoint, waitForShutdownSignal } from './startup';

await runEntryPoint(async () => {
  const context = createContext(parseConfig(process.env));
  await migrateDatabase(context.config.databaseUrl, context.logger);

  const app = await createApp(context);
  await app.listen({ host: context.config.host, port: context.config.port });

  await waitForShutdownSignal();
  await app.close();
  await context.database.destroy();
});
