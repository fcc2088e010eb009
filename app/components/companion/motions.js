// These are CSS animations, run by Reanimated on the UI thread of a phone and in the compositor of a browser, with no
// JavaScript per frame. Only transforms and opacity change, so nothing is painted twice.

const loop = (seconds, frames, more) => ({
  animationName: frames,
  animationDuration: `${seconds}s`,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
  ...more,
});

/** Keyframes from `{percent: value}`. */
const frames = (styleOf, stops) =>
  Object.fromEntries(Object.entries(stops).map(([percent, value]) => [`${percent}%`, styleOf(value)]));

const turn = (degrees) => ({ transform: [{ rotate: `${degrees}deg` }] });
const squeeze = (scaleY) => ({ transform: [{ scaleY }] });
const stretch = ([scaleX, scaleY, degrees = 0]) => ({
  transform: [{ rotate: `${degrees}deg` }, { scaleX }, { scaleY }],
});

/** A shift is a percentage of the layer's own box, so that one motion serves every size. */
const float = ([x, y, scale, opacity]) => ({
  opacity,
  transform: [{ translateX: `${x}%` }, { translateY: `${y}%` }, { scale }],
});

const REST = [1, 1];
const drift = frames(float, { 0: [-20, 30, 0.6, 0], 45: [0, 0, 1, 1], 100: [20, -40, 1.1, 0] });
const twinkle = frames(float, { 0: [0, 0, 0.6, 0.4], 50: [0, 0, 1, 1], 100: [0, 0, 0.6, 0.4] });

const flicker = (side) =>
  frames(stretch, {
    0: REST,
    18: [0.94, 1.09, 2.5 * side],
    37: [1.04, 0.93, -1 * side],
    55: [0.97, 1.05, -3.5 * side],
    78: [1.03, 0.95, 1.5 * side],
    100: REST,
  });

const rise = (side) => frames(float, { 0: [0, 0, 1, 1], 55: [30 * side, -190, 0.7, 1], 100: [-10 * side, -330, 0, 1] });

const spark = (side) =>
  frames(float, {
    0: [0, 500, 1, 0],
    10: [60 * side, 250, 1, 1],
    35: [-70 * side, -300, 0.9, 0.9],
    60: [130 * side, -850, 0.5, 0],
    100: [130 * side, -850, 0.5, 0],
  });

/** `flame0`, `flame1`…: their periods share no small multiple, so the fire as a whole does not repeat. */
const family = (name, periods, framesOf, more) =>
  Object.fromEntries(
    periods.map((seconds, index) => [name + index, loop(seconds, framesOf(index % 2 ? -1 : 1), more)]),
  );

export const MOTIONS = {
  breathe: loop(4.2, frames(stretch, { 0: REST, 50: [1.008, 1.02], 100: REST })),
  sleep: loop(5, frames(stretch, { 0: REST, 45: [1.01, 1.045], 100: REST })),
  blink: loop(5.3, frames(squeeze, { 0: 1, 94: 1, 96: 0.1, 98: 1, 100: 1 })),
  twitch: loop(11, frames(turn, { 0: 0, 60: 0, 61.5: -9, 63: 2, 64.5: -6, 66: 0, 100: 0 })),
  sway: loop(5.9, frames(turn, { 0: 0, 50: -6, 100: 0 })),
  wag: loop(0.9, frames(turn, { 0: 0, 50: -10, 100: 0 })),
  nod: loop(5, frames(turn, { 0: 0, 55: 0, 65: 3, 75: 0, 85: 2.5, 100: 0 })),
  scan: loop(6, frames(turn, { 0: -1.5, 80: 1.5, 100: -1.5 })),
  turnPage: loop(18, frames(stretch, { 0: REST, 90: REST, 97: [-1, 1], 99.9: [-1, 1], 100: REST })),
  hop: loop(
    3.4,
    frames(float, {
      0: [0, 0, 1, 1],
      7: [0, -5, 1, 1],
      14: [0, 0, 1, 1],
      21: [0, -3.5, 1, 1],
      28: [0, 0, 1, 1],
      100: [0, 0, 1, 1],
    }),
  ),
  drift: loop(5, drift),
  driftLate: loop(5, drift, { animationDelay: '1.2s', animationFillMode: 'backwards' }),
  twinkle: loop(1.7, twinkle),
  twinkleLate: loop(2.3, twinkle),
  glow: loop(
    4.7,
    frames((opacity) => ({ opacity }), { 0: 1, 22: 0.8, 41: 0.96, 66: 0.74, 84: 0.92, 100: 1 }),
  ),
  ...family('flame', [2.3, 1.93, 3.1, 1.67, 2.11, 1.79, 1.37], flicker),
  ...family('wisp', [1.73, 2.39, 2.93], rise, { animationTimingFunction: 'linear' }),
  ...family('ember', [5.3, 6.7, 4.3, 7.9, 9.7, 6.1], spark, { animationTimingFunction: 'linear' }),
  ...family('star', [6.1, 8.3, 7.3], () => twinkle),
};
