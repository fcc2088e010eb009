import { button, expect, pull, push, record, shown, test } from './support/index.js';

const choose = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).click();

test('a subject that the built-in engine cannot take is refused before Generate', async ({ page }) => {
  await page.goto('/tools/questions');
  await page.getByLabel('Subject', { exact: true }).fill('History');
  await expect(shown(page, /cannot take this subject/)).toBeVisible();
  await expect(button(page, /^Generate/)).toBeDisabled();

  await choose(page, 'Suggested subjects', 'Vocabulary');
  await expect(shown(page, /need at least 5/)).toBeVisible();
  await choose(page, 'Suggested subjects', 'Algebra');
  await choose(page, 'Number of questions', '6');
  await expect(button(page, 'Generate · 2 credits')).toBeEnabled();
  await expect(shown(page, '5 credits left')).toBeVisible();
});

test('a set on two texts is saved, and can be answered offline', async ({ page, context, student }) => {
  await page.goto('/tools/questions');
  await choose(page, 'Suggested subjects', 'English reading');
  await choose(page, 'Number of questions', '2');
  await button(page, 'Generate · 1 credit').click();
  await expect(shown(page, /^Notice: /)).toHaveCount(1);
  await expect(shown(page, /^Email: /)).toHaveCount(1);
  await expect(shown(page, /For study support and self-reflection only/)).toBeVisible();
  const [first, second] = (await pull(student, 'questionSet'))[0].data.items;

  await context.setOffline(true);
  await button(page, 'Back').click();
  await expect(button(page, /Needs connection/)).toBeDisabled();
  await button(page, /Saved sets/).click();
  await button(page, /English reading.*2 questions/).click();
  await expect(shown(page, first.explanation)).toHaveCount(0);
  await choose(page, first.stem, first.answer);
  await expect(shown(page, first.explanation)).toBeVisible();

  const wrong = second.options.find((option) => option !== second.answer);
  await choose(page, second.stem, wrong);
  await choose(page, second.stem, second.answer);
  await expect(shown(page, `Not quite. The answer is ${second.answer}`)).toBeVisible();
  await expect(shown(page, 'You got 1 of 2')).toBeVisible();
  await button(page, 'Start over').click();
  await expect(shown(page, first.explanation)).toHaveCount(0);
});

test('a chart question draws its chart, with every value in its text alternative', async ({ page }) => {
  await page.goto('/tools/questions');
  await choose(page, 'Suggested subjects', 'Chart reading');
  await choose(page, 'Number of questions', '1');
  await button(page, /^Generate/).click();
  await expect(page.getByRole('img', { name: /\. (\w{3}: \d+; ){5}\w{3}: \d+$/ })).toBeVisible();
});

test('chart labels that would collide give way to numbers and a legend', async ({ page, student }) => {
  const labels = ['Photosynthesis', 'Respiration', 'Transpiration', 'Fermentation', 'Germination', 'Pollination'];
  const chart = { kind: 'bar', title: 'Pages', points: labels.map((label, at) => ({ label, value: 10 + at })) };
  const items = [
    { stem: 'Which is longest?', options: labels.slice(4), answer: labels[5], explanation: '15 pages.', chart },
  ];
  const set = record('questionSet', { subject: 'Biology', style: 'school', difficulty: 1, items });
  await push(student, [set]);
  await page.goto(`/tools/questions/${set.id}`);
  await expect(page.getByRole('img', { name: /^Pages/ })).toHaveText('101112131415123456');
  await expect(page.getByRole('listitem').first()).toHaveText('1Photosynthesis10');
});
