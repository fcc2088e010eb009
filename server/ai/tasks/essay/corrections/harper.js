import { Dialect, LocalLinter, SuggestionKind } from 'harper.js';
import { binary } from 'harper.js/binary';
import { KIND_OF_RULE } from './harperRules.js';

// Harper would spend seconds looking for words like a run of hundreds of letters.
const NOT_A_WORD = '[^ \\n]{40,}';

const linter = new LocalLinter({ binary, dialect: Dialect.American });
await linter.setup();
const allRules = Object.keys(await linter.getLintDescriptions());
await linter.setLintConfig(
  Object.fromEntries(allRules.map((rule) => [rule, rule === 'SpellCheck' || KIND_OF_RULE.has(rule)])),
);

/** Harper's objects live in WebAssembly memory, which the garbage collector does not feel, so each is read and freed. */
function read(object, how) {
  const value = how(object);
  object.free();
  return value;
}

async function lint(text) {
  const groups = await linter.organizedLints(text, { language: 'plaintext', regex_mask: NOT_A_WORD });
  return Object.entries(groups).flatMap(([rule, lints]) =>
    lints.map((found) =>
      read(found, () => ({
        rule,
        ...read(found.span(), ({ start, end }) => ({ start, end })),
        suggestions: found
          .suggestions()
          .map((one) => read(one, () => ({ how: one.kind(), text: one.get_replacement_text() }))),
      })),
    ),
  );
}

/** A map from each of these words that Harper's dictionary has to its spelling there, which may differ in capitals. */
export async function lookUp(words) {
  const text = words.join('\n\n');
  const known = new Map(words.map((word) => [word, word]));
  for (const { rule, start, end, suggestions } of words.length ? await lint(text) : []) {
    if (rule !== 'SpellCheck') continue;
    const word = text.slice(start, end);
    const recased = suggestions.find((suggestion) => suggestion.text.toLowerCase() === word);
    if (recased) known.set(word, recased.text);
    else known.delete(word);
  }
  return known;
}

/** Harper's grammar and usage findings, as edits. */
export async function harperEdits(text) {
  return (await lint(text)).flatMap(({ rule, start, end, suggestions: [first] }) => {
    if (!KIND_OF_RULE.has(rule) || !first) return [];
    const from = text.slice(start, end);
    const to = first.how === SuggestionKind.InsertAfter ? from + first.text : first.text;
    if (!from.trim() || !to.trim() || from === to) return [];
    return [{ start, end, replacement: to, why: `${KIND_OF_RULE.get(rule)}.general`, values: { from, to, rule } }];
  });
}
