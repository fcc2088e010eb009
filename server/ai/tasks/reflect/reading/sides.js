import upperFirst from 'lodash/upperFirst.js';
import { sentencesOf } from '#domain/sentences.js';

const SIDE = '([^,.?!:;]{2,80}?)';
const END = '(?=\\s*(?:[,.?!:;]|$|\\b(?:but|because|bc|cos|and i|idk|i (?:can|don|keep)\\w*)\\b))';
const ASKING =
  '\\b(?:(?:should|shall|do) i|whether (?:to|i should)|if i should|(?:maybe|perhaps) i should|is it (?:worth|time to|\\w+ to))';
const OR = '[,.]? (?:or|vs\\.?|versus) (?:(?:should|shall|do) i |to |just )?';

const UNDECIDED = '.*\\b(?:decide|choose|pick|know|idk|sure|torn)\\b';

const SIDE_JA = '([^、。？?！!]{1,40}?)';
const WAVERING = '(?:迷|まよ|悩|なや|決[めま]|どっち|どちら|どうしよ|考え)';

/** The ways of putting a choice, those with two sides first. */
const FORMS = [
  `\\bbetween ${SIDE} and (?!i\\b)${SIDE}${END}`,
  `${ASKING} ${SIDE}${OR}${SIDE}${END}`,
  `part of me wants to ${SIDE},? (?:and |but )?part of me wants to ${SIDE}${END}`,
  `(?:^|[,:] )${SIDE}${OR}${SIDE}${END}`,
  `${ASKING} ${SIDE}${END}`,
  `\\b(?:thinking (?:about|of)|weighing up|on the fence about|considering|tempted to|part of me wants to) ${SIDE}${END}`,
  `${SIDE_JA}(?:べき|の)?か(?!な|ら|っ)、?(?:それとも)?${SIDE_JA}(?:べき|の)?か(?=で?、?(?:ずっと|まだ)?(?:${WAVERING}|[。？?]|$))`,
  `${SIDE_JA}(?<!こ)と(?![をがはも思])${SIDE_JA}(?:で|、|の|なら)?、?${WAVERING}`,
  `^(.{2,40}?)(?:べき(?:なの)?(?:か|だろうか|[？?])|(?<=う)か(?!ら)|(?<=ほうがいい)の?か|かどうか)`,
  // What speaks for each side, where neither is named: "It pays more, but my friends are here".
  `^([^.?!:;]{8,80}?),? but (?!${UNDECIDED})([^.?!:;]{8,80}?)[.!]?$`,
  `^([^。？?！!]{4,40}?)(?:けど|が)、(?!.*${WAVERING})([^。？?！!]{4,40}?)。?$`,
].map((form) => new RegExp(form, 'iu'));

/** What follows "or" and is no side: "or not", "or is that silly?". */
const NOT = /^(?:not|no|don['’]?t|どう|しない|(?:will|would|is|am|does) .*)$/i;

/** The two sides of a decision in the student's words, or none. `otherSide` stands in for one that is left unsaid. */
export function sidesIn(text, otherSide) {
  const sentences = sentencesOf(text).map((sentence) => sentence.text);
  for (const form of FORMS) {
    const [, first, second] = sentences.map((sentence) => form.exec(sentence)).find(Boolean) ?? [];
    if (first?.trim())
      return [first, second?.trim() && !NOT.test(second) ? second : otherSide].map((side) => upperFirst(side.trim()));
  }
  return [];
}
