import { derivedId } from '../ids.js';
import { CARD_LIMITS, DECK_LIMITS } from '../records/vocabulary.js';
import { nameKey, textLength } from '../text.js';
import { withoutCloze } from '../vocabulary/anki.js';
import { queuedCard } from '../vocabulary/schedule.js';
import { addChange, emptyPlan, reasonKnown, shorten, takeRows } from './plan.js';
import { describeColumns, fieldsOf } from './table.js';

const CARD_FIELDS = ['term', 'meaning', 'reading', 'examples'];

function cardOf(cells, columns) {
  if (!columns) return { term: cells[0], meaning: cells.slice(1).filter(Boolean).join(', ') };
  const { term = '', meaning = '', reading, examples } = fieldsOf(cells, columns);
  return {
    term,
    meaning,
    ...(reading && { reading }),
    ...(examples && { examples: examples.split('\n').filter(Boolean) }),
  };
}

function faultOf({ term, meaning, reading = '', examples = [] }) {
  if (!term || !meaning) return 'oneSide';
  const fits = (text, limit) => textLength(text) <= limit;
  const sidesFit =
    fits(term, CARD_LIMITS.term) && fits(meaning, CARD_LIMITS.meaning) && fits(reading, CARD_LIMITS.reading);
  const linesFit = examples.length <= CARD_LIMITS.lines && examples.every((line) => fits(line, CARD_LIMITS.line));
  return sidesFit && linesFit ? undefined : 'longCard';
}

// Letter case counts: "March" is not "march".
const textKey = (text) => text.normalize('NFKC').replace(/\s+/g, ' ').trim();
const cardKey = ({ term, meaning }) => `${textKey(term)}\n${nameKey(textKey(meaning))}`;

/** Gives a function from a deck's name to its id, which adds the deck to the plan if it is a new one. */
function deckFinder(plan, { newPerDay }, { list, newId, words }) {
  const ids = new Map(list('deck').map(({ id, data }) => [nameKey(data.name), id]));
  return (written) => {
    const name = shorten(written.trim(), DECK_LIMITS.name);
    if (!ids.has(nameKey(name))) {
      ids.set(nameKey(name), newId());
      addChange(plan, {
        type: 'deck',
        id: ids.get(nameKey(name)),
        data: { name, language: words.language, newPerDay },
      });
    }
    return ids.get(nameKey(name));
  };
}

/**
 * A list from `readCardList`, with the `name` of its file. `choices` may hold `columns`, a `deckId` and `newPerDay`.
 * A file's cards are compared with every deck's, and a list that `isPasted` only with its own deck's.
 * The plan also has the `deckIds` that get cards, and the `namesakes`: terms that already have another meaning.
 */
export async function planCards({ header, rows, columns, anki, name, isPasted }, choices, account, pacer) {
  const taken = choices.columns ?? columns;
  const plan = { ...emptyPlan(), namesakes: [], deckIds: new Set() };
  if (taken) {
    const all = describeColumns(header, rows).filter(({ position }) => !anki?.reserved.includes(position));
    plan.columns = { taken, fields: CARD_FIELDS, all };
  }
  const [stored, listed, terms] = [new Set(), new Set(), new Set()];
  await pacer.each(account.list('card'), ({ data }) => {
    if (isPasted && data.deckId !== choices.deckId) return;
    stored.add(cardKey(data));
    terms.add(textKey(data.term));
  });
  const deckIdOf = deckFinder(plan, choices, account);
  const fileName = name?.replace(/\.\w{1,4}$/, '').trim() || account.words.subject;

  function take({ cells }) {
    const card = withoutCloze(cardOf(cells, taken));
    const [key, term] = [cardKey(card), card.term];
    // A file's cards have the same ids in every import, so one that was edited or deleted since is still known.
    const id = isPasted ? account.newId() : derivedId('imported card', key);
    const repeats = (listed.has(key) && 'repeated') || (stored.has(key) && 'known');
    const reason = faultOf(card) || repeats || reasonKnown(id, plan, choices, account);
    listed.add(key);
    if (reason) return { reason, name: term };

    if (terms.has(textKey(term))) plan.namesakes.push(term);
    terms.add(textKey(term));
    const deckId = choices.deckId ?? deckIdOf(cells[anki?.deckAt] || anki?.deck || fileName);
    plan.deckIds.add(deckId);
    // A millisecond apart, so that they come up in the order of the list.
    const time = account.now - rows.length + listed.size;
    return addChange(plan, { type: 'card', id, data: queuedCard(deckId, card, time) });
  }

  await takeRows(rows, plan, take, pacer);
  const { newPerDay } = choices;
  const changesPace = (deck) => newPerDay && deck && deck.data.newPerDay !== newPerDay;
  for (const id of plan.deckIds)
    if (changesPace(account.get(id))) plan.changes.push({ type: 'deck', id, data: { newPerDay } });
  return plan;
}
