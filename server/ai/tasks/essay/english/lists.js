/** The set of the words in a text, so that long lists can be written as prose-wrapped strings. */
export const setOf = (words) => new Set(words.trim().split(/\s+/));

/** A map from a text of `key:value` pairs. An underscore in a value stands for a space. */
export const mapOf = (pairs) => new Map([...setOf(pairs)].map((pair) => pair.replaceAll('_', ' ').split(':')));
