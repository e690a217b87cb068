import { expect, it } from 'vitest';

import { getPageText, openPage } from '../../../testing/hosted-pages';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const { config } = await setUpTestServer();

it.each([
  ['/terms', 'en', 'Terms of use'],
  ['/terms', 'fr', 'Conditions d’utilisation'],
  ['/privacy', 'en', 'Privacy policy'],
  ['/privacy', 'fr', 'Politique de confidentialité'],
  ['/child-safety', 'en', 'Child safety'],
  ['/child-safety', 'fr', 'Protection des mineurs'],
])('serves %s for ui_locales=%s with the heading %j', async (path, language, expectedTitle) => {
  const page = await openPage(`${config.publicUrl}${path}?ui_locales=${language}`);

  expect(getPageText(page, 'h1')).toBe(expectedTitle);
});

it.each(['/terms', '/privacy', '/child-safety'])(
  'shows the support address on %s',
  async (path) => {
    const page = await openPage(`${config.publicUrl}${path}`);

    expect(getPageText(page, 'main')).toContain('support@lucarne.example');
  },
);
