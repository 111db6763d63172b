import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return value instanceof Markup ? value.text : escapeHtml(value);
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(strings, ...values) {
  return new Markup(String.raw({raw: strings}, ...values.map(renderValue)));
}

/** Exempts markup that contains no user text from escaping. */
export function trustMarkup(text) {
  return new Markup(text);
}
