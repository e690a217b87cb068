import { runEntryPoint } from '@lucarne/server/startup';

import {
  checkCreateDatabasePrivilege,
  checkFfmpegInstallation,
  checkPostgres,
  getChromiumPath,
} from './prerequisites';

await runEntryPoint(async () => {
  await checkPostgres();
  await checkCreateDatabasePrivilege();
  await checkFfmpegInstallation();
  getChromiumPath();
});
