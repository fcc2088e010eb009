import { isHard } from '#domain/journal/feelings.js';
import { isGrave } from './topics.js';

/** The parts of the book that fit an entry, the closest first. The last always has a question and a step. */
export function pagesFor({ tone, trouble, good, feelings, stated, voiced }, book) {
  const topic = book.troubles[trouble?.topic];
  if (tone === 'good') return [stated.size > 0 && book.good[good?.topic], book.good.general].filter(Boolean);
  if (tone === 'unclear') return [book.cases.unclear];
  const feeling = book.feelings[voiced.find(isHard) ?? feelings.find(isHard)];
  return [topic, feeling, book.cases.low].filter(Boolean);
}

const firstOf = (pages, choose) => pages.map(choose).find(Boolean);

export function handsOf(pages, { say }) {
  const line = (side) => [firstOf(pages, (page) => say(page[side]))].filter(Boolean);
  return { inHands: line('in'), outOfHands: line('out') };
}

export function questionOf(entry, pages, { book, say, isAnswer, isNewMatter, isNarrowed, about }) {
  const { subject } = about;
  const grave = isGrave(about.trouble);
  const leading = [
    isAnswer && entry.dontKnow && book.cases.dontKnow,
    !grave && entry.tone === 'hard' && book.absolutes[entry.absolute?.kind],
    !grave && isAnswer && (isNarrowed || entry.intention) && book.cases.planned,
    !grave &&
      !isNewMatter &&
      about.tone !== 'unclear' &&
      (about.tone === 'good' ? book.cases.goodAgain : book.cases.again),
  ];
  return firstOf([...leading.filter(Boolean), ...pages, book.cases.again], ({ questions = [], narrowing = [] }) =>
    say([...questions, ...narrowing], { subject }),
  );
}

export function stepOf(entry, pages, { book, say, quote, isNarrowed, about }) {
  const planned =
    entry.intention && !isGrave(about.trouble) && say(book.ownStep, { quote: quote(entry.intention.clause) });
  if (planned) return { step: planned, stepIsStudy: entry.intention.kind === 'study' };
  const narrowed = isNarrowed && say(book.narrowedStep, { quote: quote(entry.clauses[0]) });
  if (narrowed) return { step: narrowed, stepIsStudy: true };

  // Someone who is simply exhausted needs rest before another ten minutes of work.
  const needsRest = about.feelings.join() === 'tired' && about.named.has('tired') && pages[0].studySteps;
  return firstOf(
    [...(needsRest ? [book.feelings.tired] : []), ...pages, book.cases.low, book.cases.unclear],
    (page) => {
      const step = say(page.studySteps ?? page.steps, { subject: entry.subject ?? about.subject });
      return step && { step, stepIsStudy: Boolean(page.studySteps) };
    },
  );
}
