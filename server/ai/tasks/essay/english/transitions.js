import { setOf } from './lists.js';

/*
 * What it costs for one tag to follow another. Learners' usual errors are cheap here, and agreement counts for little,
 * so that "My friend like dogs" still reads as a subject, a verb and an object, and a rule can then see what is wrong.
 *
 * Tags: N, NAME, ADJ, ADV, DEG (very), DET, NUM, POS ('s), SUBJ (he), OBJ (him), PRON (it), THERE, PREP, TO, MODAL,
 * V (a verb with tense), INF, PART, ING, CONJ, SUB (because), REL (who), COMMA, MARK (; : ( ) .) and QUOTE.
 */
const OPENS_PHRASE = 'DET:0 N:0.3 NAME:0 ADJ:0.3 NUM:0 PRON:0.2 DEG:0.7';
const OPENS_CLAUSE = `${OPENS_PHRASE} SUBJ:0 THERE:0 PREP:0.3 SUB:0.3 ADV:0.2 ING:0.8 TO:0.6 CONJ:1 REL:1 MARK:1 COMMA:1`;
const ENDS_PHRASE = 'PREP:0 TO:0.3 CONJ:0 SUB:0.4 COMMA:0 MARK:0 END:0 ADV:0.5';
const AFTER_NOUN = `${ENDS_PHRASE} REL:0 MODAL:0 POS:0 PART:1.2 ING:1.3 NAME:1.5 NUM:2 DET:2.2 SUBJ:1.5 PRON:2.5 ADJ:2.3 DEG:2 THERE:2`;
const AFTER_VERB = `${OPENS_PHRASE} ${ENDS_PHRASE} OBJ:0 N:0.5 ADJ:0.6 REL:1.2 ING:1.2 PART:2.2 SUBJ:1.2 THERE:1.5 INF:3.5 END:0.4`;
const IN_PHRASE = 'N:0 NAME:0 ADJ:0.2 NUM:0.5 PART:1.5 ING:1.5 DEG:0.5 ADV:2';

const ROWS = {
  START: `${OPENS_CLAUSE} INF:1.5 PART:2 MODAL:1.5 V:4 END:0`,
  SUB: `${OPENS_CLAUSE} PART:2 MODAL:2.5 V:4`,
  COMMA: `${OPENS_CLAUSE} CONJ:0 REL:0 PART:1 V:1.2 MODAL:1 INF:2 END:0`,
  CONJ: `${OPENS_CLAUSE} OBJ:1 PART:1 V:0.6 MODAL:0.3 INF:0.9`,
  REL: `${OPENS_CLAUSE} V:0 MODAL:0 N:1.2 ADJ:1.2 ING:3`,
  DET: `${IN_PHRASE} DET:1.2 PRON:2.5`,
  POS: `${IN_PHRASE} END:3`,
  NUM: `${IN_PHRASE} ${ENDS_PHRASE} V:0.7 MODAL:0.5 REL:1 DET:2 SUBJ:1.5 THERE:1.5 PRON:2`,
  ATTRIBUTE:
    'N:0 NAME:0.5 ADJ:0.8 NUM:0.8 ING:2 PART:2.5 PRON:2.5 CONJ:1.2 COMMA:1.8 PREP:2.2 TO:2.5 END:2.8 MARK:2.8 V:3.5',
  ADJ: `${ENDS_PHRASE} N:0.2 NAME:1 ADJ:1.2 NUM:1.5 ADV:1.2 ING:2 DET:3 SUBJ:2 PRON:3 REL:2.5 V:3.5 MODAL:3`,
  DEG: 'ADJ:0 ADV:0.2 PART:0.8 ING:1.5 DET:1 DEG:1 PRON:2',
  N: `${AFTER_NOUN} N:1.1 V:0 INF:0`,
  PLURAL: `${AFTER_NOUN} N:3.2 V:0 INF:0`,
  NAME: `${AFTER_NOUN} NAME:0 N:1 NUM:0.5 V:0 INF:0`,
  SUBJ: 'V:0 MODAL:0 ADV:0.2 INF:0 CONJ:1.5 COMMA:2.5 ING:2.5 PART:3 DEG:3 ADJ:3.5 DET:3.5 PREP:3.5 N:6',
  PRON: `${AFTER_NOUN} V:0 INF:0 ADJ:1.3 DEG:1.3 DET:1.5 N:2.8 POS:3`,
  OBJ: `${AFTER_VERB} INF:0 ADJ:0.5 N:1.2 PART:1 END:0`,
  THERE: 'V:0.3 MODAL:0 ADV:1',
  PREP: `${OPENS_PHRASE} N:0 OBJ:0 ING:0.2 REL:1 PREP:1.8 SUB:2 ADV:1.6 PART:2.5 INF:3.5 END:2.2 MARK:2.2 COMMA:2.5 CONJ:2.5 SUBJ:3 TO:3`,
  TO: 'INF:0 ADV:1.2',
  MODAL: 'INF:0 ADV:0 SUBJ:1 PRON:1.5 TO:3 DET:3 END:2.5 MARK:2.5 COMMA:2.5 ING:3 ADJ:3.5 N:4 DEG:3.5',
  BE: `${AFTER_VERB} ADJ:0 DEG:0 ADV:0.1 PART:0 ING:0 N:1 OBJ:2 SUB:0.3 REL:0.8 INF:5 END:1.5`,
  HAVE: `${AFTER_VERB} PART:0 ADV:0.3 TO:0 PREP:1.5 ING:2.5 END:1.5`,
  DO: `${AFTER_VERB} INF:0 ADV:0 N:1.2 ADJ:1.2 SUBJ:0.5`,
  VERB: AFTER_VERB,
  WANT: `${AFTER_VERB} TO:0 PREP:1.5 INF:2`,
};
const UNLIKELY = 6;

const COSTS = Object.fromEntries(
  Object.entries(ROWS).map(([last, row]) => [
    last,
    Object.fromEntries(row.split(' ').map((cell) => [cell.split(':')[0], Number(cell.split(':')[1])])),
  ]),
);

export const VERB_TAGS = setOf('V INF PART ING');
export const TAKES_TO = setOf(
  'want need decide hope plan try wish refuse manage learn expect tend afford intend promise seem fail choose',
);
const TAKES_BARE_VERB = setOf('make let help see watch hear feel notice');
export const TAKES_CLAUSE = setOf(
  'think believe know say hope feel guess mean suppose realize realise find wish show agree see',
);
const NOUN_LIKE = setOf('N PLURAL NAME PRON SUBJ OBJ');
const BEFORE_ATTRIBUTE = setOf('DET POS NUM PREP ATTRIBUTE');
const AUXILIARY_ROWS = setOf('DO MODAL');
const CLAUSE_EDGE = setOf('START SUB');

/** `owed` counts the clauses that still lack a verb. `open` is what may follow a noun: a bare verb, a question's verb, or a clause. */
export const FIRST_STATE = { last: 'START', owed: 1, open: '' };

export const costOfEnding = ({ last, owed }) => (COSTS[last].END ?? UNLIKELY) + owed * 2.5;

const isAuxiliary = ({ tag, lemma }) => tag === 'MODAL' || (tag === 'V' && ['be', 'do', 'have'].includes(lemma));

function costOfStep({ last, owed, open }, reading) {
  const { tag, form } = reading;
  if (CLAUSE_EDGE.has(last) && isAuxiliary(reading)) return 1.2;
  let cost = COSTS[last][tag] ?? UNLIKELY;
  if (tag === 'INF' && NOUN_LIKE.has(last) && open !== 'bare' && open !== 'question') cost += UNLIKELY;
  if (tag === 'INF' && last === 'CONJ' && owed > 0) cost += 1;
  if (tag !== 'V' && tag !== 'MODAL') return cost;
  if (owed === 0) cost += open === 'clause' ? 0.5 : open === 'question' ? UNLIKELY : 2.8;
  if ((last === 'N' && form === 'base') || (last === 'PLURAL' && form === 'third')) cost += 0.9;
  return cost;
}

function rowAfter(last, { tag, lemma, form }) {
  if (tag === 'ADV') return last === 'DEG' ? 'ADJ' : last;
  if (tag === 'MARK') return 'COMMA';
  if (tag === 'N' && form === 'plural') return 'PLURAL';
  if (tag === 'ADJ' && BEFORE_ATTRIBUTE.has(last)) return 'ATTRIBUTE';
  if ((tag === 'PART' || tag === 'ING') && (last === 'DET' || last === 'ATTRIBUTE')) return 'ATTRIBUTE';
  if (!VERB_TAGS.has(tag)) return tag;
  if (lemma === 'do' && tag === 'V') return 'DO';
  return { be: 'BE', have: 'HAVE' }[lemma] ?? (TAKES_TO.has(lemma) ? 'WANT' : 'VERB');
}

function openAfter({ last, open }, reading) {
  const { tag, lemma } = reading;
  const inverted = (CLAUSE_EDGE.has(last) || last === 'REL') && (tag === 'MODAL' || lemma === 'do');
  if (inverted && last !== 'REL') return 'question';
  if (inverted || (VERB_TAGS.has(tag) && TAKES_BARE_VERB.has(lemma))) return 'bare';
  if (VERB_TAGS.has(tag)) return TAKES_CLAUSE.has(lemma) ? 'clause' : '';
  if (tag === 'SUB' || tag === 'REL') return open === 'question' ? '' : open;
  return tag === 'CONJ' || tag === 'COMMA' || tag === 'MARK' ? 'clause' : open;
}

/** The state after one more word, and the cost of getting there. */
export function step(state, reading) {
  const { tag } = reading;
  if (tag === 'QUOTE') return { state, cost: 0 };
  const command = tag === 'INF' && (state.last === 'START' || state.last === 'COMMA');
  let { owed } = state;
  if (tag === 'V' || tag === 'MODAL' || command) owed = Math.max(0, owed - 1);
  else if ((tag === 'SUBJ' || tag === 'THERE') && !AUXILIARY_ROWS.has(state.last)) owed = Math.max(1, owed);
  else if (tag === 'SUB' || tag === 'REL') owed = Math.min(3, owed + 1);
  return {
    state: { last: rowAfter(state.last, reading), owed, open: openAfter(state, reading) },
    cost: costOfStep(state, reading) + reading.cost,
  };
}
