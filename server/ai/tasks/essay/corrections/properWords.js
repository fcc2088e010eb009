import minBy from 'lodash/minBy.js';
import { setOf } from '../english/lists.js';
import { editCost } from './editCost.js';

// "May", "March", "Turkey" and "Polish" are ordinary words too, so they are not here.
const WORDS = setOf(`
  Monday Tuesday Wednesday Thursday Friday Saturday Sunday Mondays Tuesdays Wednesdays Thursdays Fridays Saturdays Sundays
  January February April June July September October November December Christmas Halloween Easter Olympics
  English Japanese Chinese Korean French German Spanish Italian Russian Portuguese Arabic Vietnamese Thai Dutch Greek
  American Americans British Canadian Australian European Europeans Asian African Indian Mexican Brazilian Taiwanese
  Japan China Korea America England Britain France Germany Spain Italy Russia Canada Australia India Brazil Mexico Egypt
  Taiwan Thailand Vietnam Indonesia Singapore Malaysia Philippines Switzerland Sweden Europe Asia Africa Hawaii
  Tokyo Osaka Kyoto Hokkaido Okinawa London Paris Seoul Beijing TV USA UK TOEIC TOEFL IELTS
`);

/** Words that always take a capital, by their lower-case form. */
export const PROPER_WORDS = new Map([...WORDS].map((word) => [word.toLowerCase(), word]));

/** The day, month, language or country that this is a slip for. Short ones are too like people's names to guess at. */
export function nearProperWord(typed) {
  const alike = [...PROPER_WORDS.keys()].filter((word) => word.length > 6 && word[0] === typed[0]);
  const nearest = minBy(alike, (word) => editCost(typed, word));
  return nearest && typed !== `${nearest}s` && editCost(typed, nearest) <= 1 ? PROPER_WORDS.get(nearest) : undefined;
}
