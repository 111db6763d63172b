import i18next from 'i18next';

function getIssueKey(issue) {
  if (issue.params?.code) {
    return issue.params.code;
  }
  if ([undefined, null, ''].includes(issue.input)) {
    return 'required';
  }
  const detail = issue.format ?? issue.origin ?? issue.expected;
  return `${issue.code}.${detail}`;
}

/** A zod error map that words each issue for the user, from `validation` in any namespace. */
export function describeIssue(issue) {
  return i18next.t([`validation.${getIssueKey(issue)}`, 'validation.invalid'], {
    ns: i18next.options.ns,
    minimum: issue.minimum,
    maximum: issue.maximum,
  });
}
