import get from 'lodash/get';

import { en } from './en';
import { fr } from './fr';
import { i18n, resolveLanguage } from './index';

function listMessages(resource: object, prefix = ''): { key: string; text: string }[] {
  return Object.entries(resource).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string'
      ? { key: prefix + name, text: value }
      : listMessages(value, `${prefix}${name}.`),
  );
}

/** `count` is excluded: a singular form can spell it out in one language only. */
function listPlaceholders(text: string): string {
  return [...new Set(text.match(/{{(?!count}}).+?}}/g))].sort().join();
}

it('selects the first supported language of the phone', () => {
  expect(resolveLanguage(['wo', 'fr', 'en'])).toBe('fr');
});

it('selects English when the phone has no supported language', () => {
  expect(resolveLanguage(['pt', null])).toBe('en');
});

it('uses the singular for zero in French', () => {
  expect(i18n.t('common.units.years', { count: 0, lng: 'fr' })).toBe('0\u00a0an');
});

it('has the same placeholders in both languages', () => {
  const mismatches = listMessages(fr).filter(
    ({ key, text }) => listPlaceholders(text) !== listPlaceholders(String(get(en, key))),
  );

  expect(mismatches).toEqual([]);
});

it('uses typographic apostrophes in French', () => {
  expect(listMessages(fr).filter(({ text }) => text.includes("'"))).toEqual([]);
});

it('has no breaking space before French double punctuation', () => {
  expect(listMessages(fr).filter(({ text }) => / [:;?!]/.test(text))).toEqual([]);
});
