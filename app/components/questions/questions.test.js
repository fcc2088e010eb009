import { derivedId } from '#domain/ids.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, setUpDevice } from '../../testing';

const chart = {
  kind: 'line',
  title: 'Visitors',
  points: ['May', 'June'].map((label, at) => ({ label, value: at * 9 })),
};
const item = (stem, answer) => ({ stem, options: ['May', 'June'], answer, explanation: `Why ${answer}.`, chart });
const items = [item('Highest?', 'June'), item('Lowest?', 'May')];
const set = {
  type: 'questionSet',
  id: derivedId('set'),
  data: { subject: 'Charts', style: 'quiz', difficulty: 1, items },
};

test('a saved set shows a shared chart once, and keeps its answers when it is opened again', async () => {
  await setUpDevice({ records: [set] });
  await renderApp(`/tools/questions/${set.id}`);
  expect(screen.getAllByRole('img', { name: 'Visitors. May: 0; June: 9' })).toHaveLength(1);
  expect(screen.queryByText('Why June.')).toBeNull();
  fireEvent.press(screen.getAllByRole('radio', { name: 'May' })[0]);
  expect(screen.getByText('Not quite. The answer is June')).toBeTruthy();

  screen.unmount();
  await renderApp(`/tools/questions/${set.id}`);
  fireEvent.press(screen.getAllByRole('radio', { name: 'May' })[1]);
  expect(screen.getByText('Why June.')).toBeTruthy();
  expect(screen.getByText('You got 1 of 2')).toBeTruthy();
});
