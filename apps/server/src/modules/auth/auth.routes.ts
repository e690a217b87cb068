import type { AppContext } from '../../context';
import type { App } from '../../http/app-type';

export function registerAuthRoutes(_app: App, _context: AppContext): void {}
