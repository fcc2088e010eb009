import { guideFor } from '#domain/essay/bank/index.js';
import { CORRECTION_KINDS } from '#domain/essay/grading.js';
import { PROMPTS } from '#domain/essay/prompts.js';
import { gradeRecord } from '#domain/essay/testing/grades.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { askAi, fetchFollowUp, fetchModels } from '../../api/ai';
import { records } from '../../stores/records';
import { renderApp, setUpDevice } from '../../testing';
import { translator } from '../../ui/i18n';
import { choicesOf } from './actions';

jest.mock('../../api/ai', () => ({
  askAi: jest.fn(),
  fetchFollowUp: jest.fn(),
  fetchModels: jest.fn(async () => ({})),
  fetchPrice: async () => 0,
  fetchQuota: async () => ({ creditsLeft: 5, tier: 'free', engine: 'built-in' }),
}));

const EDITS = [
  ['has', 'have', 'agreement'],
  ['a old', 'an old', 'article'],
];
const first = gradeRecord(1, { essay: 'I has a old pen. It is blue.', edits: EDITS, score: 50 });
const second = gradeRecord(2, { essay: 'I have a old pen. It is blue.', edits: [EDITS[1]], score: 60, revises: 1 });
const third = gradeRecord(3, { essay: 'I have an old pen. It is blue.', score: 75, revises: 2 });

// Queries and the stack's animation report on timers, which must run inside `act`.
const runTimers = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));

async function press(name, role = 'button') {
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
  await runTimers();
}

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const essayText = () => screen.getByLabelText('Your essay').props.value;

async function open(link, grades = []) {
  await setUpDevice({ records: grades });
  await renderApp(link);
  await runTimers();
}

test('a screen reader hears what a revision removes and adds', async () => {
  await open(`/tools/essay/history/${first.id}`, [first]);
  await press('Revision', 'tab');
  expect(screen.getByTestId('diff')).toHaveAccessibleName('I (removed: has a) (added: have an) old pen. It is blue.');
});

test('grades what is typed, with its word range, and shows the result', async () => {
  askAi.mockResolvedValue({ result: first.data, record: first, creditsLeft: 3 });
  await open('/tools/essay');
  await type('Your essay', first.data.essay);
  await press('Word range');
  await type('Most words', '５');
  expect(screen.getByText('8 words · 3 words over')).toBeTruthy();
  await press('Grade · 2 credits');
  await screen.findByLabelText('Score 50 out of 100');
  expect(askAi.mock.lastCall[1]).toMatchObject({
    essay: first.data.essay,
    wordRange: { min: null, max: 5 },
    previousId: null,
  });
  expect(screen.getByText('Developing')).toBeTruthy();
});

test('an essay past the limit or a backward range cannot be sent, and nothing is cut', async () => {
  await open('/tools/essay');
  await type('Your essay', '😀'.repeat(3001));
  expect(screen.getByText('Use at most 3000 characters.')).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Grade/ })).toBeDisabled();
  await type('Your essay', '😀'.repeat(3000));
  expect(screen.getByRole('button', { name: /^Grade/ })).toBeEnabled();

  await press('Word range');
  await type('Fewest words', '90');
  await type('Most words', '80');
  expect(screen.getByText(/the smaller one first/)).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Grade/ })).toBeDisabled();
});

test('ungraded text is replaced only after a yes', async () => {
  await open('/tools/essay');
  await type('Your essay', 'My own words');
  await press('New essay');
  await press('Keep writing');
  expect(essayText()).toBe('My own words');
  await press('New essay');
  await press('Replace');
  expect(essayText()).toBe('');
});

test('two quick choices are both kept', async () => {
  await open(`/tools/essay/history/${first.id}`, [first]);
  await act(async () => {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Accept: has → have' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Dismiss: a old → an old' }));
  });
  await screen.findByText('2 of 2 decided');
  await press('Accepted: has → have', 'checkbox');
  expect(choicesOf(first.id)).toEqual({ 6: 'dismissed' });
});

test('revising makes the accepted corrections, and asks about the undecided ones', async () => {
  await open(`/tools/essay/history/${first.id}`, [first]);
  await press('Accept: has → have', 'checkbox');
  await press('Revise and regrade');
  await press('I will fix it myself');
  expect(essayText()).toBe('I have a old pen. It is blue.');
  expect(screen.getByText(/^Attempt 2, after a score of 50/)).toBeTruthy();
});

test('any two attempts can be compared', async () => {
  await open(`/tools/essay/history/${third.id}`, [first, second, third]);
  await press('Attempts', 'tab');
  expect(screen.getAllByText('+15')).toHaveLength(6);
  await act(async () => fireEvent.press(screen.getAllByRole('radio', { name: 'Attempt 1' })[0]));
  expect(screen.getByText('From attempt 1 to attempt 3')).toBeTruthy();
  expect(screen.getAllByText('+25')).toHaveLength(6);
});

test('deleting an attempt keeps the others linked and its stars kept, and Undo brings it back', async () => {
  await open(`/tools/essay/history/${second.id}`, [first, second, third]);
  await press('Star: a old → an old', 'checkbox');
  await press('Delete this attempt');
  expect(records.get(third.id).data.previousId).toBe(first.id);
  expect([records.list('savedCorrection').length, records.list('card').length]).toEqual([1, 1]);
  await press('Undo');
  expect(records.get(third.id).data.previousId).toBe(second.id);
  expect(records.get(second.id).data.score).toBe(60);
});

test('a grade with only a score can be read in every part', async () => {
  const { essay, score, createdAt } = first.data;
  await open(`/tools/essay/history/${first.id}`, [{ ...first, data: { essay, score, createdAt } }]);
  for (const part of ['Corrections', 'Feedback', 'Revision']) await press(part, 'tab');
  expect(screen.getByTestId('diff')).toHaveTextContent(essay);
});

test('a grade does not land under an essay that was begun while it was on its way', async () => {
  let arrive;
  askAi.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  await open('/tools/essay');
  await type('Your essay', first.data.essay);
  await press('Grade · 2 credits');
  await type('Your essay', 'Autumn is the season for reading.');
  await act(async () => arrive({ result: first.data, record: first, creditsLeft: 3 }));
  await screen.findByText('Your essay scored 50. It is in Essay history.');
  expect(screen.queryByText(/^Attempt 2/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Grade · 2 credits' })).toBeEnabled();
});

test('the close reading shows its progress, and its corrections join those already decided', async () => {
  const [early, late] = [first.data.corrections[1], { ...first.data.corrections[0], late: true }];
  const pending = { ...first, data: { ...first.data, corrections: [early], closeReading: 'pending' } };
  fetchFollowUp.mockResolvedValue({ result: { pending: true, done: 1, total: 2, ahead: 0 } });
  await open(`/tools/essay/history/${first.id}`, [pending]);
  await screen.findByText('Close reading · 1 of 2 sentences read');
  await press('Dismiss: a old → an old', 'checkbox');

  const data = { ...first.data, corrections: [late, early], closeReading: 'done' };
  await act(() => records.save({ ...first, data }));
  expect(screen.getByText('The close reading added 1 correction.')).toBeTruthy();
  expect(screen.getByRole('checkbox', { name: 'Dismissed: a old → an old' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Accept: has → have' })).not.toBeChecked();
});

test('a grade made without the models says so, is regraded free, and is not compared with the full grade', async () => {
  const partial = gradeRecord(1, { meaningChecked: false, score: 70 });
  const full = gradeRecord(2, {
    meaningChecked: true,
    score: 55,
    revises: 1,
    cefr: { level: 'B1', from: 'A2', to: 'B2' },
  });
  fetchModels.mockResolvedValueOnce({ small: { state: 'ready' } });
  askAi.mockResolvedValue({ result: full.data, record: full, creditsLeft: 5 });
  await open(`/tools/essay/history/${partial.id}`, [partial]);
  expect(screen.getByText('Meaning was not checked')).toBeTruthy();
  await screen.findByText('Regrade · free');
  await press('Regrade · free');
  await screen.findByText('About CEFR B1, likely A2 to B2');
  expect(askAi.mock.lastCall[1]).toMatchObject({ essay: partial.data.essay, previousId: partial.id });
  expect(screen.getByText(/^The grader changed/)).toBeTruthy();
  expect(screen.queryByText(/since the attempt before/)).toBeNull();
});

test('the checklist tells found, not found and unsure apart, above the sample answer', async () => {
  const checklist = [
    { key: 'opinion', met: true, quote: 'I agree.' },
    { key: 'twoReasons', met: false },
    { key: 'example', met: null },
  ];
  await open(`/tools/essay/history/${first.id}`, [gradeRecord(1, { checklist, sampleAnswer: 'A fine answer.' })]);
  await press(/^Checklist and sample/);
  const points = screen.getAllByTestId('checklist-point');
  expect(points[0]).toHaveTextContent(/States your opinion.*Found: “I agree.”/);
  expect(points[1]).toHaveTextContent(/Gives two reasons.*Not found/);
  expect(points[2]).toHaveTextContent(/Gives an example.*Check this one yourself/);
  expect(screen.getByText('A fine answer.')).toBeTruthy();
});

test.each(['en', 'ja'])('every point of a checklist has a label in %s', (language) => {
  const asked = new Set(PROMPTS.flatMap(({ prompt }) => guideFor(prompt).checklist.map(({ key }) => key)));
  expect(new Set(Object.keys(translator(language)('essay.checklist.points')))).toEqual(asked);
});

test.each(['en', 'ja'])('every kind of correction has a name and a tip in %s', (language) => {
  expect(Object.keys(translator(language)('essay.kinds'))).toEqual(CORRECTION_KINDS);
});
