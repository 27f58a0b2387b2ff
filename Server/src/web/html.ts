/** Markup that `html` has built, and so inserts as it is. */
export interface SafeHtml {
  markup: string;
}

type HtmlValue = SafeHtml | string | number | false | null;

function renderValue(value: HtmlValue = null): string {
  if (value === false || value === null) return '';
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** An escaping template tag for markup that the browser renders too, where the CSP rules out eta. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
