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
  situation decision mistake challenge goal moment admire get go take see know look come put one kind type matter habit spare enjoy love hate dislike hope wish role
`);

const stemOf = (root) => root.slice(0, 6).replace(/e$/, '');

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
}).map((words) => new Set([...setOf(words)].map(stemOf)));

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
const FEWEST_WORDS = 12;

const inTopic = (topic, words) => words.filter(({ root }) => topic.has(stemOf(root)));

/**
 * How the essay's content words meet the prompt's: the keywords `used` (as the essay has them) and `missed`, and whether it is `offTopic`.
 * A wrong accusation does more harm than a missed one, so that is said only when the essay has neither the prompt's
 * words nor others from the same field. A story about oneself can answer an open prompt in any words at all.
 */
export function relevanceOf({ content, text }, prompt) {
  const keywords = keywordsOf(prompt);
  const inEssay = (keyword) => content.find(({ root }) => stemOf(root) === stemOf(keyword.root));
  const used = keywords.map(inEssay).filter(Boolean);
  const fields = TOPICS.filter((topic) => inTopic(topic, keywords).length > 0);
  const near = inTopic(
    new Set([...used.map(({ root }) => stemOf(root)), ...fields.flatMap((topic) => [...topic])]),
    content,
  );
  const different = new Set(near.map(({ root }) => root)).size;

  const open = ASKS_ABOUT_WRITER.test(prompt) || keywords.length <= 2;
  const personal = open && !ASKS_FOR_ARGUMENT.test(prompt) && /\b(I|[Mm]y|[Ww]e)\b/.test(text);
  const elsewhere = TOPICS.some((topic) => inTopic(topic, content).length >= content.length / 4);
  const canTell = personal ? fields.length > 0 && elsewhere : keywords.length >= (fields.length > 0 ? 1 : 3);
  // A long essay meets a prompt's word or two by chance, so there they must be many, or come back.
  const mentions = inTopic(new Set(used.map(({ root }) => stemOf(root))), content).length;
  const sharesWords =
    used.length > keywords.length / 2 || (used.length >= keywords.length / 4 && mentions >= content.length / 25);
  const sharesField = personal
    ? different > 0
    : different >= 2 && near.length >= content.length * (used.length === 0 && keywords.length > 2 ? 0.12 : 0.07);
  return {
    used,
    missed: keywords.filter((keyword) => !inEssay(keyword)),
    offTopic: content.length >= FEWEST_WORDS && canTell && !sharesWords && !sharesField,
  };
}
