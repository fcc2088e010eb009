import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { FIRE } from './art/fire';
import { POSES } from './art/poses';
import { Campfire, Companion } from './Companion';
import { MOTIONS } from './motions';

const motionsOf = ({ motion, parts = [] }) => [motion ?? [], parts.map(motionsOf)].flat(Infinity);
const surfaces = () => screen.UNSAFE_getAllByType(SvgXml).length;

test('every motion that the art names exists, and every motion is used', () => {
  const named = new Set([FIRE, ...Object.values(POSES)].flatMap(motionsOf));
  expect([...named].sort()).toEqual(Object.keys(MOTIONS).sort());
});

test.each(Object.keys(POSES))('the %s pose has moving parts, but none at the size of an avatar', (pose) => {
  render(<Companion pose={pose} size={200} />);
  expect(surfaces()).toBeGreaterThan(1);
  screen.rerender(<Companion pose={pose} size={40} />);
  expect(surfaces()).toBe(1);
});

test('the campfire and the companion become still pictures when the system asks for reduced motion', () => {
  render(<Campfire size={300} />);
  expect(surfaces()).toBeGreaterThan(2);
  const [, hear] = AccessibilityInfo.addEventListener.mock.calls.find(([event]) => event === 'reduceMotionChanged');
  act(() => hear(true));
  expect(surfaces()).toBe(2);
});
