import { levelOf } from './dictionary.js';
import { EITHER_NUMBER } from './irregular.js';
import { setOf } from './lists.js';
import { countOf, countOfPair, usesOf } from './wordnet.js';

/** Nouns that take neither -s nor "a" in a student's essay. */
export const UNCOUNTABLE = setOf(`
  information advice homework housework knowledge equipment furniture luggage baggage evidence research feedback software
  garbage rubbish traffic transportation pollution progress scenery money music news weather fun happiness health
  electricity stuff bread clothing jewelry jewellery machinery vocabulary slang patience courage tourism leisure luck
  laughter safety poverty unemployment sunshine nightlife wildlife infrastructure
`);

/** Places and things that both writer and reader can point to, which take "the" more often than "a". */
export const SHARED = setOf(`
  world internet future environment government library park station beach airport kitchen bathroom gym cinema
  supermarket countryside city sun moon sky ocean weekend morning afternoon evening graph chart diagram piano guitar
  violin economy
`);

// Only nouns that hardly ever stand bare in the singular. "School", "time", "life" and "experience" do, so are not here.
const COUNTABLE = setOf(`
  accident advertisement animal answer apartment area article bag bank bicycle bike bird boat book bottle box
  bridge building bus camera car career cat chair choice classroom club company computer concept concert
  conclusion country customer decision desk device dictionary doctor dog door dream email essay event exam example
  factor factory family festival flower game garden gift goal group guide habit hobby hotel house idea island issue job
  key lake laptop lesson letter list machine manager map meal meeting member message method mistake mountain movie
  museum neighbor neighbour newspaper novel opinion party pen pencil pet phone photo picture place
  plan problem product program project question reason report restaurant result river road role rule shop
  situation skill smartphone solution song store story suggestion system table task team test thing ticket tool topic
  tree trip umbrella village visitor way website window word day week month year hour minute friend child baby
  airplane album aspect blanket brand candidate category challenge
  characteristic contest decade document drawback
  election element employee episode experiment feature folder grade item journey
  lecture magazine nation notebook object package page paragraph pattern period gap trend hat cup poem presentation
  reward score shirt source statement street survey
  textbook theme tour tournament toy vehicle wallet weapon
`);

const OFTEN_BARE = setOf(`
  man woman president captain head king queen chairman mom mum dad mother father sir god human character guard offspring
  host corporal
`);

const isPerson = (lemma) => usesOf(lemma)?.person && usesOf(lemma).noun > usesOf(lemma).adjective * 2;

export const namesPerson = ({ tag, lemma }) => tag === 'N' && (lemma === 'person' || Boolean(isPerson(lemma)));

const followsA = (lemma) => countOfPair('a', lemma) + countOfPair('an', lemma) > countOf(lemma) / 12;

/** Whether the singular needs "a", "the" or the like. */
export const needsDeterminer = (lemma) =>
  COUNTABLE.has(lemma) ||
  SHARED.has(lemma) ||
  (Boolean(isPerson(lemma)) && levelOf(lemma) <= 35 && followsA(lemma) && !OFTEN_BARE.has(lemma));

/** 'singular' or 'plural', or undefined when a verb could rightly be either. */
export const numberOf = ({ lemma, form, word }) => {
  if (EITHER_NUMBER.has(word)) return undefined;
  return UNCOUNTABLE.has(lemma) && form !== 'plural' ? 'singular' : form;
};

export const TIME_NOUNS = setOf(
  'day week month year hour minute second morning evening night weekend time decade century',
);
