import { format } from 'node:util';

// Hermes lacks these APIs. Without them, code that would crash on a phone also fails in Node.
for (const name of [
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Object, 'groupBy');

// A test that expects an error replaces this recorder with jest.spyOn(console, 'error').
const errorMessages: string[] = [];

beforeEach(() => {
  console.error = (...values: unknown[]) => errorMessages.push(format(...values));
});

afterEach(() => {
  const unexpectedMessages = errorMessages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console.error:\n${unexpectedMessages.join('\n\n')}`);
  }
});
