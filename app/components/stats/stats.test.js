import { toInstant } from '#domain/dates.js';
import { derivedId } from '#domain/ids.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { records } from '../../stores/records';
import { renderApp, setUpDevice } from '../../testing';

const studied = (name, minutes, depth) => [
  { type: 'subject', id: derivedId(name), data: { name } },
  {
    type: 'session',
    data: {
      subjectId: derivedId(name),
      mode: 'direct',
      startAt: toInstant(Date.now()),
      durationSec: minutes * 60,
      depth,
    },
  },
];
const openTab = (name) => fireEvent.press(screen.getByRole('tab', { name }));

test('every chart draws on a phone, and says what it shows', async () => {
  await setUpDevice({ records: [...studied('Math', 60, 5), ...studied('English', 30, 2), ...studied('Art', 10, 4)] });
  await renderApp('/stats');
  expect(screen.getByRole('button', { name: /, 1 h 40 min$/ })).toBeTruthy();
  const alternatives = {
    Hourly: /^Minutes by start hour\. .+: 1 h 40 min$/,
    Subjects: 'Time by subject. Math: 60%; English: 30%; Art: 10%',
    Radar: 'Average depth. Art: 4.0; English: 2.0; Math: 5.0',
    Matrix: 'Time and depth. Short and deep: Art; Long and deep: Math; Long and light: English',
  };
  for (const [tab, name] of Object.entries(alternatives)) {
    openTab(tab);
    expect(screen.getByRole('img', { name })).toBeTruthy();
  }
});

test('an open tab shows a session as soon as it is saved', async () => {
  await setUpDevice();
  await renderApp('/stats/subjects');
  expect(screen.getByText('No sessions yet')).toBeTruthy();
  await act(() => records.save(studied('Math', 25, 3)));
  expect(screen.getByText('25 min · 100%')).toBeTruthy();
});
