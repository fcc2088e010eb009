import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { newId } from '../../device/newId';
import { records } from '../../stores/records';
import { setUpDevice } from '../../testing';
import { AfterSessionMood } from './AfterSessionMood';

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const asks = () => screen.queryByText('How did it feel?') !== null;

beforeEach(() => setUpDevice());

test('one tap is an entry, a second mends it, and the session is not asked about again', async () => {
  const sessionId = newId();
  render(<AfterSessionMood sessionId={sessionId} />);
  await press('radio', 'Low');
  await press('radio', 'Good');
  expect(records.list('mood')).toMatchObject([{ data: { mood: 4, sessionId } }]);
  screen.unmount();
  render(<AfterSessionMood sessionId={sessionId} />);
  expect(screen.toJSON()).toBeNull();
});

test('skipping it writes nothing, and the next session is asked about', async () => {
  render(<AfterSessionMood sessionId={newId()} />);
  await press('button', 'Skip this question');
  expect([asks(), records.list('mood')]).toEqual([false, []]);
  screen.rerender(<AfterSessionMood sessionId={newId()} />);
  expect(asks()).toBe(true);
});
