const MAX_ISSUES_NAMED = 3;

/** One line that names the fields at fault. */
export function describeIssues(
  issues: readonly { path: readonly PropertyKey[]; message: string }[],
): string {
  return issues
    .slice(0, MAX_ISSUES_NAMED)
    .map(({ path, message }) =>
      path.length ? `${path.map(String).join('.')}: ${message}` : message,
    )
    .join('; ');
}
