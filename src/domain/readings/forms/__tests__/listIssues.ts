/** Returns each issue as `field: error`. */
export function listIssues(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}
