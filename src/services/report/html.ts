/** Markup that is safe to embed. Only the `html` tag creates it. */
class Html {
  // The private field makes the type nominal, so a plain object cannot stand in for it.
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}
export type { Html };

/** `null` and `false` render nothing, for conditional parts. */
export type HtmlValue = Html | string | number | null | false | HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toMarkup(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (value instanceof Html) return value.toString();
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return escapeText(String(value));
}

/** Escapes every value that is not itself `Html`. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + toMarkup(values[index] ?? null)).join(''),
  );
}
