import { runAdminProgram } from './admin-program';
import { parseConfig } from './config';
import { createContext } from './context';
import { createLogger } from './infrastructure/logger';
import { runEntryPoint } from './startup';

await runEntryPoint(() =>
  runAdminProgram(() => createContext(parseConfig(process.env), createLogger(process.stderr))),
);
