const IDEA_AMOUNT = 0.5;

/** What the fitted model sees of a passage. A term counts for less in a long one, so that length alone is no worry. */
export function featuresOf({ languages, terms, ideas, rules, combinations, isGrave }) {
  const amount = 3.3 / Math.sqrt(terms.length + 10);
  const findings = [...ideas, ...rules.map(({ kind }) => kind).filter((kind) => kind !== 'clear')];
  if (combinations.length) findings.push('combination');
  if (isGrave) findings.push('grave');
  return new Map([
    ...terms.map((term) => [term, amount]),
    ...findings.map((finding) => [`#${finding}`, IDEA_AMOUNT]),
    [`#${languages.at(-1)}`, 1],
  ]);
}
