import { createApp } from './app';
import { parseConfig } from './config';
import { createContext } from './context';
import { openInstallation } from './modules/storage/open-installation';
import { closeApp, scheduleForcedExit } from './shutdown';
import { runEntryPoint, waitForShutdownSignal } from './startup';

await runEntryPoint(async () => {
  const context = createContext(parseConfig(process.env));
  await openInstallation(context);

  const app = await createApp(context);
  await app.listen({ host: context.config.host, port: context.config.port });

  await waitForShutdownSignal();
  scheduleForcedExit(context.logger);
  // The pool stays open, because an upload commits its offset after its connection has closed.
  await closeApp(app);
});
