import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { SpotCover } from './secondTap';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const drawn = (props) => (
  <>
    <Button label="Save" {...props} />
    <SpotCover />
  </>
);
const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));
const touch = () =>
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 100, pageY: 200, timestamp: Date.now() } });

test('a double tap acts once, and its spot is covered for a moment', async () => {
  const onPress = jest.fn();
  render(drawn({ onPress }));
  touch();
  await wait(200);
  expect(screen.getByTestId('spot-cover')).toHaveStyle({ left: 72, top: 172, width: 56, height: 56 });
  touch();
  expect(onPress).toHaveBeenCalledTimes(1);

  await wait(200);
  expect(screen.queryByTestId('spot-cover')).toBeNull();
  touch();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a button that has just changed its meaning ignores a tap', async () => {
  const onPress = jest.fn();
  render(drawn({ label: 'Pause', onPress }));
  screen.rerender(drawn({ label: 'Skip break', onPress }));
  touch();
  expect(onPress).not.toHaveBeenCalled();
  await wait(400);
  touch();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('an action that is still at work is not started again', async () => {
  const onPress = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 2000)));
  render(drawn({ onPress }));
  for (let second = 0; second < 3; second++) {
    touch();
    await wait(1001);
  }
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a key that repeats takes every tap', () => {
  const onPress = jest.fn(async () => {});
  render(drawn({ repeats: true, onPress }));
  [1, 2, 3].forEach(touch);
  expect(onPress).toHaveBeenCalledTimes(3);
  expect(screen.queryByTestId('spot-cover')).toBeNull();
});
