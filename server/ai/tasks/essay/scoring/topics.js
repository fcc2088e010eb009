import sum from 'lodash/sum.js';
import { contentWords } from '../english/contentWords.js';
import { setOf } from '../english/lists.js';
import { tokenize } from '../english/tokenize.js';
import { likeness, profileOf, stemOf } from './fields.js';

/** Words of a prompt that say how to answer, or leave the subject to the writer. */
const NOT_A_SUBJECT = setOf(`
  write essay answer question describe explain discuss give state support opinion reason example detail specific agree
  disagree statement think believe say tell talk introduce summarise summarize select report main feature make
  comparison relevant information word sentence paragraph english own follow following use include least people person
  thing way good well best better bad important favourite favorite prefer like want need other choose choice suggest
  ask offer advantage disadvantage outweigh view extent topic idea experience time day year week weekend month last
  next first life memorable memory remember happen feel imagine dream future plan story event free yourself really
  please email letter reply message short long new recent recently special interesting usually typical daily routine
  change problem situation decision mistake challenge goal moment admire get go take see know look come put one kind
  type matter habit spare enjoy love hate dislike hope wish role able prepare add hear piece let worth require
  ordinary encourage below lecturer
`);

/** The words that say what a prompt is about. A prompt in Japanese has none. */
export function keywordsOf(prompt) {
  const letters = prompt.match(/\p{L}/gu) ?? [];
  if (letters.filter((letter) => /[A-Za-z]/.test(letter)).length < letters.length * 0.9) return [];
  const words = contentWords(tokenize(prompt));
  const subjects = words.filter(
    ({ root, word }) => !NOT_A_SUBJECT.has(root) && !NOT_A_SUBJECT.has(word) && root.length > 2,
  );
  return [...new Map(subjects.map((word) => [word.root, word])).values()];
}

const ASKS_ABOUT_WRITER = /\byour?\b/i;
const ASKS_FOR_ARGUMENT = /\b(agree|should|advantages?|better|prefer|support|state your|suggest)\b/i;
const ASKS_FOR_STORY = /\b(a time when|what happened|what (?:will|would|did) you do)\b/i;
const ASKS_FOR_LETTER = /\bwrite (?:an? |your )(?:e-?mail|letter|reply)\b/i;
const ADDRESSES_READER = /\b(dear|hi|hello|please|sincerely|regards|thank you|(?:could|would|can) you)\b/i;
const TELLS_OF_WRITER = /\b(I|[Mm]y|[Ww]e)\b/;
const FEWEST_WORDS = 12;
const USUAL_SHARE_IN_FIELDS = 0.25;
const WORDS_PER_MENTION = 25;

/** The least closeness to its prompt that an answer has. A letter invents its own details, and a story may be in any words at all. */
const LEAST_CLOSENESS = { story: 0, argument: 0.28, personal: 0.05, letter: 0.25, notALetter: 0.6 };

function kindOfAnswer(text, prompt, keywords) {
  if (ASKS_FOR_LETTER.test(prompt)) return ADDRESSES_READER.test(text) ? 'letter' : 'notALetter';
  if (ASKS_FOR_STORY.test(prompt) && !ASKS_FOR_ARGUMENT.test(prompt) && TELLS_OF_WRITER.test(text)) return 'story';
  const open = ASKS_ABOUT_WRITER.test(prompt) || keywords.length <= 2;
  return open && !ASKS_FOR_ARGUMENT.test(prompt) && TELLS_OF_WRITER.test(text) ? 'personal' : 'argument';
}

/** A long essay meets a prompt's word or two by chance, so there they count in full only if they are many, or come back. */
function shareUsed(keywords, used, content) {
  const share = used.length / Math.max(1, keywords.length);
  const stems = new Set(used.map(({ root }) => stemOf(root)));
  const mentions = content.filter(({ root }) => stems.has(stemOf(root))).length;
  return share > 0.5 ? share : share * Math.min(1, (WORDS_PER_MENTION * mentions) / content.length);
}

/**
 * How the essay's content words meet the prompt's: the keywords `used` (as the essay has them) and `missed`, and whether
 * it is `offTopic`. A wrong accusation does more harm than a missed one, so that is said only when the essay has few of
 * the prompt's words and is mostly about other fields.
 */
export function relevanceOf({ content, text }, prompt) {
  const keywords = keywordsOf(prompt);
  const inEssay = (keyword) => content.find(({ root }) => stemOf(root) === stemOf(keyword.root));
  const used = keywords.map(inEssay).filter(Boolean);
  const [asked, answered] = [keywords, content].map(profileOf);
  const kind = kindOfAnswer(text, prompt, keywords);
  const canTell = content.length >= FEWEST_WORDS && (sum(asked) > 0 || (kind !== 'personal' && keywords.length >= 3));
  // The fields say little of an essay that has few of their words.
  const known = Math.min(1, sum(answered) / (content.length * USUAL_SHARE_IN_FIELDS));
  const closeness = known * likeness(asked, answered) + shareUsed(keywords, used, content);
  // A prompt from none of the fields can be met only in its own words, so less is asked.
  const least = LEAST_CLOSENESS[kind] / (sum(asked) > 0 ? 1 : 2);
  return {
    used,
    missed: keywords.filter((keyword) => !inEssay(keyword)),
    offTopic: canTell && closeness < least,
  };
}
