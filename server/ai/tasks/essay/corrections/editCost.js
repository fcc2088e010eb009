const VOWELS = 'aeiouy';

/** Letters that stand for like sounds, to a Japanese, Korean, Spanish or Arabic ear among others. */
const ALIKE = new Set(['lr', 'bv', 'bp', 'cs', 'ck', 'sz', 'mn', 'dt', 'gj', 'fv', 'ct', 'st', 'kq', 'cq', 'sx', 'uw']);

const COST = {
  doubling: 0.4,
  silent: 0.4,
  swap: 0.55,
  vowel: 0.65,
  alike: 0.75,
  omitted: 0.8,
  added: 1,
  other: 1.2,
  first: 0.4,
};

function substitution(typed, meant) {
  if (typed === meant) return 0;
  if (VOWELS.includes(typed) && VOWELS.includes(meant)) return COST.vowel;
  return ALIKE.has(typed + meant) || ALIKE.has(meant + typed) ? COST.alike : COST.other;
}

const SILENT =
  /(?<=ou|m)b(?!l|e|i|r|a|o)|(?<=ou|a)l(?=[dkf])|(?<=[iu])g(?=h|n)|(?<=[iu]g|w|c)h|^k(?=n)|^w(?=r)|(?<=[sx])c(?=[ei])|c(?=k|q)|(?<=s)t(?=en|le)/y;

function isSilent(word, index) {
  SILENT.lastIndex = index;
  return SILENT.test(word);
}

/** The cost of the letter at `index` being in one word and not in the other. */
function gap(word, index, usual) {
  if (word[index] === word[index - 1]) return COST.doubling;
  if (isSilent(word, index)) return COST.silent;
  return VOWELS.includes(word[index]) ? usual - 0.15 : usual;
}

/** Damerau–Levenshtein distance, weighted by how learners misspell: "begining" is much nearer "beginning" than "begging". */
export function editCost(typed, meant) {
  const rows = [[0]];
  for (let j = 1; j <= meant.length; j += 1) rows[0][j] = rows[0][j - 1] + gap(meant, j - 1, COST.omitted);
  for (let i = 1; i <= typed.length; i += 1) {
    const added = gap(typed, i - 1, COST.added);
    rows[i] = [rows[i - 1][0] + added];
    for (let j = 1; j <= meant.length; j += 1) {
      const swapped = i > 1 && j > 1 && typed[i - 1] === meant[j - 2] && typed[i - 2] === meant[j - 1];
      rows[i][j] = Math.min(
        rows[i - 1][j] + added,
        rows[i][j - 1] + gap(meant, j - 1, COST.omitted),
        rows[i - 1][j - 1] + substitution(typed[i - 1], meant[j - 1]),
        swapped ? rows[i - 2][j - 2] + COST.swap : Infinity,
      );
    }
  }
  return rows[typed.length][meant.length] + (typed[0] === meant[0] ? 0 : COST.first);
}
