import { Dialect, LocalLinter, SuggestionKind } from 'harper.js';
import { binary } from 'harper.js/binary';
import { setOf } from '../english/lists.js';

/** Harper's kinds that are faults, with ours. The rest (style, readability, regional use) are matters of taste. */
const KINDS = {
  Agreement: 'agreement',
  BoundaryError: 'spelling',
  Capitalization: 'capitalisation',
  Eggcorn: 'wordChoice',
  Grammar: 'grammar',
  Malapropism: 'wordChoice',
  Miscellaneous: 'grammar',
  Nonstandard: 'wordChoice',
  Punctuation: 'punctuation',
  Spelling: 'spelling',
  Typo: 'spelling',
  Usage: 'wordChoice',
  WordChoice: 'wordChoice',
  WordOrder: 'grammar',
};

/** Rules that ours replace, and rules that change correct sentences more often than they mend learners' ones. */
const TURNED_OFF = setOf(`
  SplitWords AnA SentenceCapitalization CommaFixes DiscourseMarkers MassNouns OneOfTheSingular ThereIsAgreement
  PronounVerbAgreement PronounInflectionBe InflectedVerbAfterTo RegularIrregulars CapitalizePersonalPronouns ArriveTo
  CompoundNouns OrthographicConsistency OnFloor ThatThan WereWhere Overall DisjointPrefixes ModalBeAdjective BuiltIn
  WayTooAdjective LeftRightHand ToTwoToo QuiteQuiet HowTo MissingTo MissingPreposition ModalSeem OkToOkay TheirToTheyre
  TheyToThem WhomSubjectOfVerb WrongNegative HyphenateNumberDay VeryLess TheLastDays InAWhile DayOneNames MostNumber
  QuantifierNumeralConflict TheTheToThatThe SingleBe AspireTo ThesesThese AvoidCurses UpdatePlaceNames USUniversities
  ItsPossessive DoubleModal Months YourPredicateAdjective OffTheCuff AWhile NotTo Damages FindOut ForNoun HopHope MergeWords
  NounVerbConfusion PluralDecades PronounKnew PossessiveYour AdjectiveDoubleDegree
`);

const linter = new LocalLinter({ binary, dialect: Dialect.American });
await linter.setup();
await linter.setLintConfig(Object.fromEntries([...TURNED_OFF].map((rule) => [rule, false])));

/** Harper's objects live in WebAssembly memory, which the garbage collector does not feel, so each is read and freed. */
function read(object, how) {
  const value = how(object);
  object.free();
  return value;
}

async function lint(text) {
  const groups = await linter.organizedLints(text, { language: 'plaintext' });
  return Object.entries(groups).flatMap(([rule, lints]) =>
    lints.map((found) =>
      read(found, () => ({
        rule,
        kind: found.lint_kind(),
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
  return (await lint(text)).flatMap(({ rule, kind, start, end, suggestions: [first] }) => {
    if (rule === 'SpellCheck' || !KINDS[kind] || !first) return [];
    const from = text.slice(start, end);
    const to = first.how === SuggestionKind.InsertAfter ? from + first.text : first.text;
    if (!from.trim() || !to.trim() || from === to) return [];
    return [{ start, end, replacement: to, why: `${KINDS[kind]}.general`, values: { from, to, rule } }];
  });
}
