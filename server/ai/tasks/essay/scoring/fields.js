import countBy from 'lodash/countBy.js';
import sum from 'lodash/sum.js';
import { setOf } from '../english/lists.js';

export const stemOf = (root) => root.slice(0, 6).replace(/e$/, '');

const FIELDS = Object.values({
  school: `
    school student teacher teach class classroom lesson study learn education university college homework exam test
    grade subject textbook uniform graduate graduation course pupil campus academic timetable math science history
    club classmate lecture professor scholarship essay kindergarten knowledge library`,
  work: `
    work job company employee employer office career salary business manager boss colleague coworker staff meeting
    team leader interview worker profession customer client project skill training hire retire workshop conference
    firm wage earn overtime contract schedule promotion position applicant application seminar department factory
    industry resume`,
  people: `
    family mother father parent brother sister child son daughter grandmother grandfather wife husband friend
    friendship baby relative neighbor neighbour mom dad uncle aunt cousin marry love kind help relationship classmate
    grandparent grandchild kid boyfriend girlfriend wedding grateful kindness stranger`,
  travel: `
    travel trip holiday vacation tourist tourism visit visitor hotel abroad country beach sightseeing journey flight
    airport foreign overseas island temple museum stay tour sea mountain place traveler traveller guest passport
    souvenir luggage resort castle landmark guide`,
  technology: `
    technology computer internet phone smartphone online machine device app digital robot software tablet video
    website screen media social ai artificial intelligence game network invention translate email laptop battery
    camera program electronic virtual zoom data automatic`,
  health: `
    health healthy doctor hospital exercise sleep stress disease sick medicine diet body fitness gym smoke smoking
    mental tired weight habit relax nurse patient dentist illness pain workout yoga pool instructor muscle hygiene`,
  food: `
    food eat cook meal restaurant dish breakfast lunch dinner vegetable fruit meat rice drink taste delicious recipe
    kitchen leftover fridge refrigerator bread pizza cake coffee tea fish snack soup egg milk sugar chocolate sushi
    chef cafe grocery hungry ingredient`,
  leisure: `
    hobby sport play game soccer football tennis baseball basketball swim run team music song sing piano guitar movie
    film art draw paint dance book read novel story author watch television tv fun enjoy activity concert practice
    character photo leisure golf ski volleyball match tournament player cinema actor singer band comic manga anime
    cartoon`,
  nature: `
    environment nature climate pollution energy plastic recycle waste earth global warming forest tree ocean water air
    carbon planet garbage protect animal pet dog cat zoo wildlife bird species rubbish trash litter river emission
    fuel solar electricity farm plant`,
  weather: `
    season weather spring summer autumn fall winter snow rain hot cold warm cool sunny flower blossom leaf wind storm
    temperature humid cloud sunshine`,
  money: `
    money buy shop shopping store price pay cost spend save sell cheap expensive order product delivery deliver refund
    cash economy tax rich poor income advertisement advertising purchase happiness customer package parcel ship
    receipt discount fee bill bank loan budget afford mall supermarket market brand`,
  places: `
    city town village hometown countryside rural urban live house home room apartment building street park area place
    local library neighborhood neighbourhood bedroom kitchen garden household resident downtown suburb capital castle
    furniture desk sofa`,
  transport: `
    transport transportation car bus train bicycle bike traffic drive road commute station plane walk vehicle subway
    taxi truck railway passenger ticket ride`,
  culture: `
    language english japanese speak culture custom festival tradition traditional celebrate foreign communicate
    communication translate ceremony country religion celebration ancestor holiday shrine firework parade costume
    vocabulary grammar pronunciation interpreter`,
  society: `
    government society law crime public community volunteer citizen vote election right police punishment prison
    charity population elderly young equality politics war peace help policy politician resident homeless donate
    justice duty`,
  success: `
    success succeed failure fail mistake effort try achieve goal win lose learn improve luck talent hard victory
    defeat challenge overcome practice confidence experience`,
  looks: `
    clothes wear dress fashion shirt uniform hair eye tall appearance color colour shoe jacket coat skirt jeans
    beautiful handsome`,
}).map((words) => new Set([...setOf(words)].map(stemOf)));

/** A word said again and again shows no more of what a text is about than one said twice. */
const MOST_USES = 2;

/** How much these content words have to do with each field. A word of several fields is shared among them. */
export function profileOf(words) {
  const uses = Object.entries(countBy(words, ({ root }) => stemOf(root)));
  const share = ([stem, count]) => Math.min(count, MOST_USES) / FIELDS.filter((field) => field.has(stem)).length;
  return FIELDS.map((field) => sum(uses.filter(([stem]) => field.has(stem)).map(share)));
}

/** Any text brushes many fields by chance, so only what stands above its middle field counts. */
function peaksOf(profile) {
  const middle = profile.toSorted((a, b) => a - b)[Math.floor(profile.length / 2)];
  return profile.map((weight) => Math.max(0, weight - middle));
}

/** The cosine of two profiles: 1 for the same fields in the same shares, 0 for none in common. */
export function likeness(...profiles) {
  const [one, other] = profiles.map(peaksOf);
  return sum(one.map((weight, at) => weight * other[at])) / (Math.hypot(...one) * Math.hypot(...other) || 1);
}
