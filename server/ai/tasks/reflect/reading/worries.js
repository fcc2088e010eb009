import uniqBy from 'lodash/uniqBy.js';
import { REFLECTION_LIMITS } from '#domain/records/reflection.js';
import { sentencesOf } from '#domain/sentences.js';
import { kindOf } from '../situations.js';
import { chancesOf, passagesOf } from './chances.js';
import { readPassage } from './index.js';

const MOST_PARTS = 14;
const LONGEST_PART = 90;
/** Below even, since to drop one of the student's worries is worse than to list a remark. */
const LIKELY_MATTER = 0.35;
/** The chance of several things that is needed, and where the entry is surely about a workload. */
const SEVERAL = { usual: 0.5, inWorkload: 0.2, workload: 0.8 };
/** Above this chance of a plain log, "maths, English, chemistry" is a timetable. */
const PLAIN_LOG = 0.5;

// "and" joins two people in "my boyfriend and I", and a comma a number's digits in "1,800".
const BETWEEN =
  /[;、，・•＋：\u3000①-⑨]|,(?!\d{3})|\s[+&/–—-]\s|(?<=\p{L})\+|:\s|(?<!(?:^|[,;] )(?:and |also |plus )?(?:my \w+|me|mum|mom))\s(?:and|plus|but|as well as|on top of)\s|(?<=[だるいゃ])し(?=\p{sc=Han})/iu;
const NUMBERED = /(?<=^1[.)]\s.{1,400})\s(?=\d[.)]\s)/s;
const NOUN_AND = /(?<=[\p{sc=Han}\p{sc=Katakana}ーつ\w])と(?=[\p{sc=Han}\p{sc=Katakana}\w])/u;
const LEAD_IN =
  /^(?:[-*]\s*|\d[.)]\s+|(?:and|also|plus|then|but|oh)\s+|(?:i(?: also| still)? have(?: got)?|i['’]?ve got|i got|got|there['’]?s)\s+(?=an?\s|\d|my\s|two|three|four)|あと(?=\p{sc=Han})|それに)+/iu;
const TAIL = /(?:だし|(?<=[るいたゃ])し|(?<=こと)と)?[\s.。!！…]*$/u;

/** 「AとBとCが重なった」 is a list. One と alone is as often "with". */
function splitNouns(part) {
  const nouns = part.split(NOUN_AND);
  return nouns.length < 3 ? [part] : [...nouns.slice(0, -1), nouns.at(-1).split(/(?<=..)[がでを]/u)[0]];
}

/** An entry cut at the marks and words that separate the items of a list. Each part is in the student's own words. */
export const partsOf = (text) =>
  text
    .split(NUMBERED)
    .flatMap(sentencesOf)
    .flatMap((sentence) => sentence.text.split(BETWEEN))
    .flatMap(splitNouns)
    .map((part) => part.trim().replace(LEAD_IN, '').replace(TAIL, ''))
    .filter((part) => /\p{L}/u.test(part) && part.length <= LONGEST_PART);

/** The separate things that weigh on the writer, or none when the entry is about one thing. */
export async function worriesIn(entry, context) {
  const parts = uniqBy(partsOf(entry.text), (part) => part.toLowerCase()).slice(0, MOST_PARTS);
  const { workload, none } = entry.chances.situations;
  const needed = workload > SEVERAL.workload ? SEVERAL.inWorkload : SEVERAL.usual;
  if (parts.length < 2 || entry.tone === 'pleasant' || none > PLAIN_LOG) return [];
  if (chancesOf('shape', entry).several < needed) return [];

  const isMatter = (part) =>
    chancesOf('part', part).matter > LIKELY_MATTER || ['life', 'care'].includes(kindOf(part.situation));
  const matters = (await passagesOf(parts, context)).map((part) => readPassage(part)).filter(isMatter);
  return matters.length < 2 ? [] : matters.slice(0, REFLECTION_LIMITS.worries).map(({ text }) => text);
}
