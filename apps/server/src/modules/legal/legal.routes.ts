import type { AppContext } from '../../context';
import type { App } from '../../http/app-type';
import { registerPages } from '../../http/page-routes';
import { getPageLanguage, sendMessagePage, sendPage } from '../../http/pages';
import { LAYOUT_TEXT } from '../../locales/layout';
import { CHILD_SAFETY_STANDARDS } from '../../locales/legal/child-safety';
import { PRIVACY_POLICY } from '../../locales/legal/privacy';
import { TERMS } from '../../locales/legal/terms';

const DOCUMENTS_BY_PATH = {
  '/terms': TERMS,
  '/privacy': PRIVACY_POLICY,
  '/child-safety': CHILD_SAFETY_STANDARDS,
};

export function registerLegalRoutes(app: App, context: AppContext): Promise<void> {
  return registerPages(app, context, (pages) => {
    for (const [path, document] of Object.entries(DOCUMENTS_BY_PATH)) {
      pages.get(path, {
        config: { access: 'public' },
        schema: { hide: true },
        handler: (request, reply) =>
          sendPage(context, reply, 'legal', document[getPageLanguage(request)]),
      });
    }

    pages.get('/support', {
      config: { access: 'public' },
      schema: { hide: true },
      handler: (request, reply) => {
        const { supportEmail } = context.config;
        const link = { label: supportEmail, url: `mailto:${supportEmail}` };
        return sendMessagePage(context, reply, {
          ...LAYOUT_TEXT[getPageLanguage(request)].support,
          link,
        });
      },
    });
  });
}
