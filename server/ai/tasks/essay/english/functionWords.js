import { setOf } from './lists.js';

/** For each tag, the words that take it freely, and those that take it only now and then. */
const TAGGED = {
  DET: [
    `a an the my your his her its our their every each another no any some this these those many much few several all
     both such whose more most less fewer`,
    'that either neither enough what which little',
  ],
  SUBJ: ['i he she we they'],
  OBJ: ['me him her us them myself yourself himself herself itself ourselves yourselves themselves oneself'],
  PRON: [
    `you it someone somebody something anyone anybody anything everyone everybody everything nobody nothing none mine
     yours hers ours theirs others this`,
    'that these those all both each some any many much few several more most less one another either neither his',
  ],
  THERE: ['there'],
  PREP: [
    `of in on at by for with from into onto about above across after against along among amongst around as before
     behind below beneath beside besides between beyond despite during except inside near outside over per since than
     through throughout to toward towards under unlike until till upon versus via within without like including`,
    'up down off out past regarding',
  ],
  TO: ['to'],
  MODAL: [
    `can could may might must shall should will would cannot can't couldn't mustn't shouldn't won't wouldn't 'll 'd
     let's`,
  ],
  CONJ: ['and or but nor &', 'so yet'],
  SUB: [
    'because although though if unless whereas while whilst whether when whenever where wherever why how that',
    'after as before since until till once than so',
  ],
  REL: ['who whom which what whoever whatever that'],
  DEG: ['very too so quite extremely more most less least', 'as pretty rather much how'],
  ADV: [
    `not never also just even only still already always often sometimes again ever here then now however therefore thus
     almost else away up down out off together instead please yes yet today tomorrow yesterday tonight nowadays etc`,
    'there about around over before once much more most less enough either all both each no rather inside outside below',
  ],
  NUM: [
    `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
     eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand million billion`,
  ],
};

// Function words that are also ordinary words: "her will", "I like it".
const ALSO_OPEN = {
  will: { N: 4 },
  like: { V: 0.4, INF: 0 },
  little: { ADJ: 0 },
  only: { ADJ: 1 },
  past: { N: 0, ADJ: 0 },
};
const OCCASIONAL_COST = 1;

const readings = new Map();
const add = (word, reading) => readings.set(word, [...(readings.get(word) ?? []), reading]);

for (const [tag, lists] of Object.entries(TAGGED)) {
  lists.forEach((words, occasional) => {
    for (const word of setOf(words)) add(word, { tag, lemma: word, cost: occasional * OCCASIONAL_COST });
  });
}
for (const [word, tags] of Object.entries(ALSO_OPEN)) {
  for (const [tag, cost] of Object.entries(tags))
    add(word, { tag, lemma: word, cost, form: tag === 'N' ? 'singular' : 'base' });
}

const AUXILIARIES = {
  be: {
    base: "V:am V:are V:aren't V:'m V:'re INF:be",
    third: "V:is V:isn't V:'s",
    past: "V:was V:wasn't V:were V:weren't",
    participle: 'PART:been',
    ing: 'ING:being',
  },
  have: { base: "V:haven't V:'ve", third: "V:hasn't", past: "V:hadn't" },
  do: { base: "V:don't", third: "V:doesn't", past: "V:didn't" },
};
for (const [lemma, forms] of Object.entries(AUXILIARIES)) {
  for (const [form, entries] of Object.entries(forms)) {
    for (const [tag, word] of entries.split(' ').map((entry) => entry.split(':')))
      add(word, { tag, lemma, form, cost: 0 });
  }
}
add("'s", { tag: 'POS', lemma: "'s", cost: 0 });

export const functionReadings = (word) => readings.get(word);

export const isFunctionWord = (word) => readings.has(word);
