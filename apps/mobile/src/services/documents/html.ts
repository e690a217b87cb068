import escape from 'lodash/escape';

/** Markup that `html` inserts as it is. Never construct it from a user's text. */
export class Markup {
  constructor(readonly source: string) {}
}

type TemplateValue = Markup | string | number | false | null | undefined | TemplateValue[];

function serializeValue(value: TemplateValue): string {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value === false ? '' : escape(String(value ?? ''));
}

/** A template tag that escapes every value except `Markup`. False and null insert nothing. */
export function html(parts: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return new Markup(parts.map((part, index) => part + serializeValue(values[index])).join(''));
}
