import { mapOf, setOf } from './lists.js';

/** base/past/participle. A verb whose regular forms are also right (learn, burn) lists those after a comma. */
const VERBS = `
  arise/arose/arisen awake/awoke/awoken bear/bore/borne,born beat/beat/beaten become/became/become begin/began/begun
  bend/bent/bent bet/bet/bet bid/bid/bid overdo/overdid/overdone overhear/overheard/overheard bind/bound/bound bite/bit/bitten bleed/bled/bled blow/blew/blown break/broke/broken
  breed/bred/bred bring/brought/brought broadcast/broadcast/broadcast build/built/built burn/burned,burnt/burned,burnt
  burst/burst/burst buy/bought/bought cast/cast/cast catch/caught/caught choose/chose/chosen cling/clung/clung
  come/came/come cost/cost/cost creep/crept/crept cut/cut/cut deal/dealt/dealt dig/dug/dug do/did/done draw/drew/drawn
  dream/dreamed,dreamt/dreamed,dreamt drink/drank/drunk drive/drove/driven eat/ate/eaten fall/fell/fallen feed/fed/fed
  feel/felt/felt fight/fought/fought find/found/found fit/fitted,fit/fitted,fit flee/fled/fled fly/flew/flown
  forbid/forbade/forbidden forecast/forecast,forecasted/forecast,forecasted foresee/foresaw/foreseen
  forget/forgot/forgotten forgive/forgave/forgiven freeze/froze/frozen get/got/got,gotten give/gave/given go/went/gone
  grind/ground/ground grow/grew/grown hang/hung,hanged/hung,hanged have/had/had hear/heard/heard hide/hid/hidden
  hit/hit/hit hold/held/held hurt/hurt/hurt keep/kept/kept kneel/knelt/knelt know/knew/known lay/laid/laid lead/led/led
  leap/leaped,leapt/leaped,leapt learn/learned,learnt/learned,learnt leave/left/left lend/lent/lent let/let/let
  lie/lay,lied/lain,lied light/lit,lighted/lit,lighted lose/lost/lost make/made/made mean/meant/meant meet/met/met
  mislead/misled/misled mistake/mistook/mistaken misunderstand/misunderstood/misunderstood offset/offset/offset
  overcome/overcame/overcome oversleep/overslept/overslept overtake/overtook/overtaken pay/paid/paid
  prove/proved/proved,proven put/put/put quit/quit/quit read/read/read rebuild/rebuilt/rebuilt rewrite/rewrote/rewritten
  rid/rid/rid ride/rode/ridden ring/rang/rung rise/rose/risen run/ran/run say/said/said see/saw/seen seek/sought/sought
  sell/sold/sold send/sent/sent set/set/set shake/shook/shaken shed/shed/shed shine/shone,shined/shone,shined
  shoot/shot/shot show/showed/shown shrink/shrank/shrunk shut/shut/shut sing/sang/sung sink/sank/sunk sit/sat/sat
  sleep/slept/slept slide/slid/slid smell/smelled,smelt/smelled,smelt speak/spoke/spoken speed/sped,speeded/sped,speeded
  spell/spelled,spelt/spelled,spelt spend/spent/spent spill/spilled,spilt/spilled,spilt spin/spun/spun split/split/split
  spread/spread/spread spring/sprang/sprung stand/stood/stood steal/stole/stolen stick/stuck/stuck sting/stung/stung
  strike/struck/struck swear/swore/sworn sweep/swept/swept swim/swam/swum swing/swung/swung take/took/taken
  teach/taught/taught tear/tore/torn tell/told/told think/thought/thought throw/threw/thrown thrust/thrust/thrust
  undergo/underwent/undergone understand/understood/understood undertake/undertook/undertaken upset/upset/upset
  wake/woke/woken wear/wore/worn weep/wept/wept win/won/won withdraw/withdrew/withdrawn write/wrote/written
`;

export const IRREGULAR_VERBS = new Map(
  [...setOf(VERBS)].map((entry) => {
    const [base, past, participle] = entry.split('/');
    return [base, { past: past.split(','), participle: participle.split(',') }];
  }),
);

export const IRREGULAR_PLURALS = mapOf(`
  person:people child:children man:men woman:women foot:feet tooth:teeth mouse:mice goose:geese life:lives wife:wives
  knife:knives leaf:leaves half:halves shelf:shelves wolf:wolves thief:thieves loaf:loaves self:selves calf:calves
  housewife:housewives bookshelf:bookshelves grandchild:grandchildren businessman:businessmen gentleman:gentlemen
  businesswoman:businesswomen policeman:policemen fisherman:fishermen salesman:salesmen sportsman:sportsmen
  freshman:freshmen fireman:firemen phenomenon:phenomena criterion:criteria analysis:analyses crisis:crises
  basis:bases thesis:theses hypothesis:hypotheses bacterium:bacteria larva:larvae pupa:pupae stomach:stomachs
  hero:heroes potato:potatoes tomato:tomatoes echo:echoes volcano:volcanoes quiz:quizzes
`);

/** Nouns whose form does not tell their number, or that take either verb, as groups do in British English. */
export const EITHER_NUMBER = setOf(`
  sheep fish deer salmon series species means aircraft offspring headquarters data media staff family team government
  class group couple audience committee crew public company population generation youth police cattle personnel
  majority minority politics economics statistics mathematics maths physics ethics athletics gymnastics electronics
  yen percent cent million billion thousand hundred dozen elderly rich poor young japanese chinese band club council
`);
