const SPECIAL_CHARACTER_PATTERN = /[&<>"']/g;

/** HTML that is safe to embed. The class is not exported, so only the markup tag creates it. */
class Markup {
  constructor(readonly html: string) {}
}

export type { Markup };

type MarkupValue = Markup | readonly Markup[] | string | number | false | null;

function serializeValue(value: MarkupValue): string {
  if (typeof value === 'string') {
    return value.replace(SPECIAL_CHARACTER_PATTERN, (character) => `&#${character.charCodeAt(0)};`);
  }
  if (typeof value === 'number') return String(value);
  if (value === false || value === null) return '';
  return value instanceof Markup ? value.html : value.map((item) => item.html).join('');
}

/** Escapes every interpolated string, for element content and for quoted attributes. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  let html = literals[0] ?? '';
  for (let index = 0; index < values.length; index += 1) {
    html += serializeValue(values[index] ?? null) + (literals[index + 1] ?? '');
  }
  return new Markup(html);
}
