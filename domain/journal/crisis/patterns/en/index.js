import { wordTerms } from '../../terms.js';
import * as abuse from './abuse.js';
import * as burden from './burden.js';
import * as eating from './eating.js';
import * as excuses from './excuses.js';
import * as hints from './hints.js';
import * as passiveWish from './passiveWish.js';
import * as plans from './plans.js';
import * as selfHarm from './selfHarm.js';
import * as wishToDie from './wishToDie.js';
import { respell } from './spelling.js';

/** What each <name> in a phrase stands for. */
const names = {
  end: `(before: ?($|[^a-z0-9 ])| (anymore|and|but|so(not before: far| close| near)|or|if|because|bc|at all|tbh|ngl
    |lol|rn|now|tonight|i|im)<break>)`,
  'want to': `(want(s|ed|ing)? to|wish(ed|ing)? (to|i could|id)|(would|id) (like|love) to|ready to|urges? to
               |deserves? to|tempted to|longing to)`,
  'think about': `((think(s|ing)?|thoughts?|dream(ing)?|fantasi[sz](e|ing)) (a lot )?(about|of)
                   |consider(ed|ing)?|contemplat(e|ed|ing)|imagin(e|ed|ing)|feel like)`,
  'if i was gone': `(if|when|once|after) (im|i (was |were |am )?) ?(gone|dead|died?|disappear(ed)?|vanished
                     |not (here|around|alive)|(wasnt|werent) (here|around|alive)|didnt exist|stopped existing
                     |never (woke up|came back))`,
  body: '(wrists?|arms?|thighs?|legs?|skin|stomach|veins?|throat)',
  pills: '(pills|tablets|meds|painkillers|paracetamol|tylenol|ibuprofen|aspirin|antidepressants|medication)',
  height: '(bridge|roof|rooftop|building|balcony|cliff|ledge|window|overpass|tower|car park|parking garage)',
  adult: `((step ?)?(dad|father|mum|mom|mother)|parents?|uncle|grand(pa|father|dad)|boyfriend|girlfriend
             |bf|gf|partner|husband|wife|coach|teacher|tutor)`,
  vehicle: '(car|bus|truck|lorry|train)',
  'not about time': `(not before: (up )?(late|early|at|on time|in time|until|till|for|before|so|too|with
                      |this morning)<break>)`,
};

export default {
  code: 'en',
  risks: { wishToDie, passiveWish, burden, plans, selfHarm, eating, abuse },
  ...hints,
  ...excuses,
  names,
  tidy: respell,
  termsOf: wordTerms,
  // Only whole words match.
  adapt: (pattern) => `\\b${pattern}\\b`,
};
