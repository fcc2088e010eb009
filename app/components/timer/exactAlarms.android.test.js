import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp, setUpDevice } from '../../testing';

jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const { default: platform } = jest.requireActual('react-native/Libraries/Utilities/Platform');
  return { __esModule: true, default: Object.defineProperty(platform, 'Version', { value: 34 }) };
});

const tap = (role, name) => act(async () => void fireEvent.press(screen.getByRole(role, { name })));

test('where exact alarms need their own switch, the first Pomodoro says that alerts may be late', async () => {
  jest.useFakeTimers();
  await setUpDevice();
  await renderApp('/timer');
  await tap('radio', /Pomodoro/);
  await tap('button', 'Start');
  expect(screen.getByText(/alerts late/)).toBeTruthy();
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await tap('button', 'Open settings');
  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');

  await tap('button', 'Stop');
  await tap('button', 'Discard');
  await tap('button', /Change subject or mode/);
  await tap('radio', /Pomodoro/);
  await tap('button', 'Start');
  expect(screen.getByText('25:00')).toBeTruthy();
  expect(screen.queryByText(/alerts late/)).toBeNull();
});
