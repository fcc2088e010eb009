// The art is plain data, so that the app can animate it and Node can render the icons from it.
// A drawing is SVG markup, or a layer: `{parts: [drawing], motion?, pivot?: [x, y], box?: [x, y, width, height]}`.
// A layer with a `motion` moves around its `pivot`. Its `box` keeps the surface that a phone paints small.

export const shape = (d, fill, opacity = 1) => `<path d="${d}" fill="${fill}" opacity="${opacity}"/>`;

export const line = (d, stroke, width, opacity = 1) =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;

export const oval = (x, y, rx, ry, fill, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" opacity="${opacity}"/>`;

export const dot = (x, y, radius, fill, opacity) => oval(x, y, radius, radius, fill, opacity);

export const placed = (transform, ...markup) => `<g transform="${transform}">${markup.join('')}</g>`;

export const sparkle = (x, y, radius, fill) =>
  placed(`translate(${x} ${y}) scale(${radius / 10})`, shape('M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z', fill));

export const moving = (motion, pivot, parts, box) => ({ motion, pivot, parts, box });

/** A drawing at rest, as one piece of markup. */
export const atRest = (drawing) => (typeof drawing === 'string' ? drawing : drawing.parts.map(atRest).join(''));

export const svgOf = (markup, box) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}">${markup}</svg>`;
