import { contentWords } from '../english/contentWords.js';
import { setOf } from '../english/lists.js';
import { tokenize } from '../english/tokenize.js';

/** Words of a prompt that say how to answer, or leave the subject to the writer. */
const NOT_A_SUBJECT = setOf(`
  write essay answer question describe explain discuss give state support opinion reason example detail specific agree
  disagree statement think believe say tell talk introduce summarise summarize select report main feature make comparison
  relevant information word sentence paragraph english own follow following use include least people person thing way
  good well best better bad important favourite favorite prefer like want need other choose choice suggest ask offer
  advantage disadvantage outweigh view extent topic idea experience time day year week weekend month last next first
  life memorable memory remember happen feel imagine dream future plan story event free yourself really please email
  letter reply message short long new recent recently special interesting usually typical daily routine change problem
  situation decision mistake challenge goal moment admire get go take see know look come put one kind type matter
`);

const TOPICS = Object.values({
  school: `school student teacher teach class classroom lesson study learn education university college homework exam test
    grade subject textbook uniform graduate graduation course pupil campus academic timetable math science history club`,
  work: `work job company employee employer office career salary business manager boss colleague coworker staff meeting
    team leader interview worker profession customer client project skill training hire retire workshop conference`,
  people: `family mother father parent brother sister child son daughter grandmother grandfather wife husband friend
    friendship baby relative neighbor neighbour mom dad uncle aunt cousin marry love kind help relationship classmate`,
  travel: `travel trip holiday vacation tourist tourism visit visitor hotel abroad country beach sightseeing journey flight
    airport foreign overseas island temple museum stay tour sea mountain place`,
  technology: `technology computer internet phone smartphone online machine device app digital robot software tablet video
    website screen media social ai artificial intelligence game network invention translate`,
  health: `health healthy doctor hospital exercise sleep stress disease sick medicine diet body fitness gym smoke smoking
    mental tired weight habit relax`,
  food: `food eat cook meal restaurant dish breakfast lunch dinner vegetable fruit meat rice drink taste delicious recipe
    kitchen leftover fridge refrigerator bread pizza cake coffee tea fish`,
  leisure: `hobby sport play game soccer football tennis baseball basketball swim run team music song sing piano guitar
    movie film art draw paint dance book read novel story author watch television tv fun enjoy activity concert practice
    character photo leisure`,
  nature: `environment nature climate pollution energy plastic recycle waste earth global warming forest tree ocean water
    air carbon planet garbage protect animal pet dog cat zoo wildlife bird species`,
  weather: `season weather spring summer autumn fall winter snow rain hot cold warm cool sunny flower blossom leaf`,
  money: `money buy shop shopping store price pay cost spend save sell cheap expensive order product delivery deliver
    refund cash economy tax rich poor income advertisement advertising purchase happiness`,
  places: `city town village hometown countryside rural urban live house home room apartment building street park area
    place local library neighborhood neighbourhood bedroom kitchen garden household`,
  transport: `transport transportation car bus train bicycle bike traffic drive road commute station plane walk vehicle`,
  culture: `language english japanese speak culture custom festival tradition traditional celebrate foreign communicate
    communication translate ceremony country religion`,
  society: `government society law crime public community volunteer citizen vote election right police punishment prison
    charity population elderly young equality politics war peace help`,
  success: `success succeed failure fail mistake effort try achieve goal win lose learn improve luck talent hard`,
  looks: `clothes wear dress fashion shirt uniform hair eye tall appearance color colour shoe`,
}).map(setOf);

const STEM = 5;
const stemOf = (root) => root.slice(0, STEM);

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

/**
 * How the essay's content words meet the prompt's: the keywords `used` and `missed`, and whether it is `offTopic`.
 * That is said only when the essay has neither the prompt's words nor others from the same field, as a wrong
 * accusation does more harm than a missed one.
 */
export function relevanceOf(words, prompt) {
  const keywords = keywordsOf(prompt);
  const stems = new Set(words.map(({ root }) => stemOf(root)));
  const used = keywords.filter(({ root }) => stems.has(stemOf(root)));
  const fields = TOPICS.filter((topic) => keywords.some(({ root }) => topic.has(root)));
  const wanted = new Set(used.map(({ root }) => stemOf(root)));
  const near = words.filter(({ root }) => wanted.has(stemOf(root)) || fields.some((topic) => topic.has(root)));

  const canTell = words.length >= 12 && keywords.length >= (fields.length > 0 ? 1 : 3);
  const sharesWords = used.length >= Math.max(1, keywords.length / 3);
  const sharesField = near.length >= words.length * 0.09 && new Set(near.map(({ root }) => root)).size >= 2;
  return {
    used,
    missed: keywords.filter((word) => !used.includes(word)),
    offTopic: canTell && !sharesWords && !sharesField,
  };
}
