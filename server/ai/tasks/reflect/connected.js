import difference from 'lodash/difference.js';
import pick from 'lodash/pick.js';
import { LANGUAGES } from '#domain/languages.js';
import { searchKey } from '#domain/text.js';
import { FEELINGS, isHard, isPleasant } from '#domain/journal/feelings.js';
import { REFLECTION_LIMITS } from '#domain/records/reflection.js';
import { invalidReply } from '../../errors.js';
import { fields, listOf, oneOf, words, wordsOrNone } from '../../replySchema.js';
import { languageName } from '../../wording.js';
import { isLowMood, orderFeelings } from './mood.js';
import { kindOf } from './situations.js';

const { summary, line, hands, feelings } = REFLECTION_LIMITS;

// `crisis` comes first, so that a model settles it before it has begun to give advice.
const reply = fields({
  crisis: { type: 'boolean', description: 'true for any sign of suicide, self-harm, an eating disorder or abuse' },
  summary: wordsOrNone(summary, 'what you heard, in two or three short sentences, with a few of their exact words'),
  feelings: listOf(oneOf(FEELINGS, 'a feeling that the entry shows, the strongest first'), 0, feelings),
  inHands: listOf(words(line, 'a few words on something that the student can affect'), 0, hands),
  outOfHands: listOf(words(line, 'a few words on something that the student cannot affect'), 0, hands),
  question: wordsOrNone(line, 'one open question'),
  step: wordsOrNone(line, 'one small step that takes ten minutes at most'),
  stepIsStudy: { type: 'boolean', description: 'true when the step is studying or reading' },
});

const instructionsIn = (language) => `You are a study companion in an app, helping a student sort one journal entry.
"text" is the entry. "mood" runs from 1 (worst) to 5 (best), and "feelings" are words that the student picked.
"thread" holds earlier turns. When it has any, "text" answers the last question: build on it, and repeat no question or step.
If the student may be in danger, even indirectly, set "crisis" and leave the rest empty. Exam hyperbole is not danger.
Work from their own words. Put only their exact words in quotation marks, and add no facts.
When you cannot tell how they feel, leave "feelings" empty and ask.
If they think in all-or-nothing terms about themselves, say so gently, once.
Never be cheerful about a bad day, and give no study step for grief, illness or bullying.
Never diagnose, name a disorder, give medical advice, promise grades, scold, or claim to be a person or a therapist.
Be brief, plain and warm, for a tired teenager. Write in ${LANGUAGES.includes(language) ? languageName(language) : 'the language and script of the entry'}.`;

const QUOTED = /“([^“”]+)”|"([^"]+)"|「([^「」]+)」/g;
const DISORDER =
  /\b(?:depression|adhd|ocd|ptsd|bipolar|autis[mt]|dyslexi[ac]|disorder|syndrome)|うつ病|鬱病|障害|症候群|失調症/g;
const POSING =
  /\b(?:as (?:a|your)|i(?: am|['’]m) (?:a|your)) (?:\w+ )?(?:therapist|counsell?or|psychologist|doctor|human|person)\b|(?:かうんせらー|医師|せらぴすと)として/;

const comparable = (text) => searchKey(text).replace(/[^\p{L}\p{N}]/gu, '');

/** A model can ignore its instructions, so the limits that can be checked are checked. Gives the one that is broken. */
function brokenLimit(answer, { text, thread }) {
  const written = comparable([text, ...thread.map((turn) => turn.text)].join(' '));
  const said = searchKey(
    [answer.summary, ...answer.inHands, ...answer.outOfHands, answer.question, answer.step].join('\n'),
  );
  const quotes = [...answer.summary.matchAll(QUOTED)].map(([quote]) => quote);
  const isInvented = (part) => !written.includes(comparable(part));
  if ([answer.summary, answer.question, answer.step].some((part) => !part.trim())) return 'a part of it is empty';
  if (quotes.some(isInvented)) return 'it quotes words that the student did not write';
  if (said.match(DISORDER)?.some(isInvented)) return 'it names a disorder';
  return POSING.test(said) ? 'it claims to be a person or a therapist' : undefined;
}

/** The model's reflection, or `{crisis: true}`. */
export async function askModel({ text, mood = null, feelings: picked = [], thread = [] }, language, ask) {
  const answer = await ask({
    instructions: instructionsIn(language),
    data: { thread, text, mood, feelings: picked },
    reply,
    maxTokens: 700,
  });
  if (answer.crisis) return { crisis: true };

  const isBadDay = isLowMood(mood) || picked.some(isHard);
  const missesBadDay =
    isBadDay && answer.feelings.length > 0 && answer.feelings.every((key) => isPleasant(key) && !picked.includes(key));
  const broken = missesBadDay ? 'it is cheerful at a bad day' : brokenLimit(answer, { text, thread });
  if (broken) throw invalidReply(broken);
  return { ...answer, feelings: orderFeelings({ picked, read: answer.feelings, isBadDay }) };
}

/**
 * A model's `answer`, with what the built-in engine sorted and remembered for the same request. The rules that a model
 * may ignore are kept here: no study where care is called for, no step on a good day, and an end to the thread.
 */
export function withBuiltInRules(answer, builtIn, { concern }) {
  const needsCare = concern === 'unclear' || kindOf(builtIn.situation) === 'care';
  const isGoodDay = kindOf(builtIn.situation) === 'good' && !answer.feelings.some(isHard);
  return {
    ...answer,
    ...pick(builtIn, ['situation', 'worries', 'decision', 'recalls', 'ended']),
    offeredFeelings: difference(builtIn.offeredFeelings, answer.feelings),
    ...((isGoodDay || (needsCare && answer.stepIsStudy)) && pick(builtIn, ['step', 'stepIsStudy'])),
    ...(builtIn.ended && { question: '' }),
  };
}
