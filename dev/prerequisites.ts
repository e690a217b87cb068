import { checkFfmpeg } from '@lucarne/server/infrastructure/ffmpeg';
import { StartupError } from '@lucarne/server/startup';
import { runMaintenanceQuery } from '@lucarne/server/testing/databases';
import which from 'which';

export async function checkPostgres(): Promise<void> {
  const { rowCount } = await runMaintenanceQuery(
    "select where current_setting('server_version_num')::integer >= 150000",
  );
  if (rowCount === 0)
    throw new StartupError('PostgreSQL at DATABASE_URL is older than version 15.');
}

export async function checkCreateDatabasePrivilege(): Promise<void> {
  const { rowCount } = await runMaintenanceQuery(
    'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
  );
  if (rowCount === 0)
    throw new StartupError('The role in DATABASE_URL lacks the CREATEDB privilege.');
}

export function checkFfmpegInstallation(): Promise<void> {
  return checkFfmpeg({
    ffmpegPath: process.env.FFMPEG_PATH || 'ffmpeg',
    ffprobePath: process.env.FFPROBE_PATH || 'ffprobe',
  });
}

export function getChromiumPath(): string {
  const program = process.env.CHROMIUM_PATH || 'chromium';
  const chromiumPath = which.sync(program, { nothrow: true });
  if (chromiumPath === null) {
    throw new StartupError(`Cannot find ${program}: install Chromium, or set CHROMIUM_PATH.`);
  }
  return chromiumPath;
}
