import i18next from 'i18next';

/** Returns the string `errors.<code>` from any namespace, or a general message. */
export function describeError(error) {
  return i18next.t([`errors.${error.code}`, 'errors.UNKNOWN'], {ns: i18next.options.ns});
}
