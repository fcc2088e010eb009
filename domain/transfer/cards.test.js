import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importFile, reasons } from './testing/importFile.js';

const brief = ({ added }) => added('card').map(({ term, meaning }) => `${term}=${meaning}`);

const LISTS = [
  ['run\tto jog, to manage', 'run=to jog, to manage'],
  ['\uFEFFrun, to jog, to manage\r\n\r\ncat,猫\r\n', 'run=to jog, to manage', 'cat=猫'],
  ['"well, well","おや"\n007,0', 'well, well=おや', '007=0'],
  ['apple - a fruit, red', 'apple=a fruit, red'],
  ['well-known - famous\nwell, well - おや', 'well-known=famous', 'well, well=おや'],
  ['猫、cat\n犬、dog\nrun, 走る、駆ける', '猫=cat', '犬=dog', 'run=走る、駆ける'],
  ['thousand, 1,000\n1,000, thousand', 'thousand=1,000', '1,000=thousand'],
  ['"to be" verb\tbe動詞\ncat\t猫', '"to be" verb=be動詞', 'cat=猫'],
  ['quote, "open\ncat, 猫', 'quote="open', 'cat=猫'],
  ['Term, Definition\nrun, to jog, to manage', 'run=to jog, to manage'],
  ['Unit 7\n単語\t意味\nword\t単語', 'word=単語'],
  ['cat, 猫\t\ndog, 犬', 'cat=猫', 'dog=犬'],
  ['cat,猫,\ndog,犬,,', 'cat=猫', 'dog=犬'],
  ['# Unit 7, March\ncat,猫', 'cat=猫'],
  ['bank\t"1. 銀行\n2. 土手"\ncat\t猫', 'bank=1. 銀行\n2. 土手', 'cat=猫'],
  ['cat,猫;dog,犬;ox,牛;', 'cat=猫', 'dog=犬', 'ox=牛'],
  ['```\n#separator:tab;;\n#guid column:1;;\nx;cat;猫\n```', 'cat=猫'],
  ['<br>\tline break\nx<y\tless', '<br>=line break', 'x<y=less'],
];
for (const [text, ...cards] of LISTS) {
  test(`reads ${JSON.stringify(text)}`, async () => {
    const result = await importFile(text);
    assert.deepEqual([brief(result), result.skipped], [cards, []]);
  });
}

test('headings say which cell is the reading and which the example', async () => {
  const [card] = (await importFile('No.,単語,読み,意味,例文\n1,猫,ねこ,cat,猫がいる。')).added('card');
  assert.deepEqual([card.term, card.reading, card.meaning, card.examples], ['猫', 'ねこ', 'cat', ['猫がいる。']]);
});

test('names the lines that lack a side or are too long, and the duplicates', async () => {
  const { records } = await importFile('cat,猫');
  const result = await importFile(`a,1\n\nlonely\n,2\n${'x'.repeat(301)},3\ncat,猫\na, 1\ncat,ネコ`, { records });
  assert.deepEqual(reasons(result), ['3 oneSide', '4 oneSide', '5 longCard', '6 known', '7 repeated']);
  assert.deepEqual([result.skipped[3].name, result.namesakes, brief(result)], ['cat', ['cat'], ['a=1', 'cat=ネコ']]);
});

const ANKI = `#separator:Semicolon
#html:true
#guid column:1
#deck column:2
#tags column:6
"a#;b";Japanese::Verbs;走る[sound:run.mp3];"to <b>run</b>&nbsp;<div>to
""dash""</div>";はしる;verb
c;Japanese::Nouns;<style>p{}</style>猫;"猫<hr id=answer>cat <img src=""cat.jpg"">";ねこ;
d;Japanese::Nouns;I {{c1::am::be}} here;;;
e;Japanese::Nouns;犬;<img src=dog.jpg>;いぬ;`;

test('Anki’s header lines are obeyed, and its markup and sounds are left out', async () => {
  const result = await importFile(ANKI);
  assert.deepEqual(brief(result), ['走る=to run\nto\n"dash"', '猫=cat', 'I [be] here=am']);
  assert.deepEqual(
    result.added('deck').map(({ name }) => name),
    ['Japanese::Verbs', 'Japanese::Nouns'],
  );
  assert.deepEqual(reasons(result), ['10 oneSide']);
  assert.deepEqual(brief(await importFile('#separator:tab\n#html:false\n<b>x</b>\ta &amp; b[sound:a.mp3]')), [
    '<b>x</b>=a &amp; b',
  ]);
});

test('other fields of a note can be chosen, and a card that was edited since is still known', async () => {
  const columns = { term: 2, meaning: 3, reading: 4 };
  const { added, records } = await importFile(ANKI, { columns, newPerDay: 5 });
  assert.deepEqual([added('card')[0].reading, added('deck')[0].newPerDay], ['はしる', 5]);
  for (const { data } of records) data.meaning &&= 'edited';
  assert.deepEqual((await importFile(ANKI, { records, columns })).changes, []);
});
