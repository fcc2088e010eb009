/** A browser reads SVG itself, far faster than it could be parsed into components. `svg` is only ever the app's own art. */
export const Markup = ({ svg, width, height }) => (
  <div style={{ display: 'grid', width, height }} dangerouslySetInnerHTML={{ __html: svg }} />
);
