import { Fragment } from 'react';
import { Platform } from 'react-native';
import { Text, useColors, useT } from '../../ui';

const THIN_SPACE = '\u2009';

// The ground is a thin wash of the colour, so that the text on it keeps its contrast. Each kind of mark also has its
// own line, since colour alone would not tell them apart for everyone.
function Washed({ fill, line, style, ...props }) {
  const colors = useColors();
  const backgroundColor = `${colors[fill]}${colors.dark ? '47' : '33'}`;
  return (
    <Text
      style={[{ backgroundColor, textDecorationLine: line, textDecorationColor: colors[fill] }, style]}
      {...props}
    />
  );
}

export const Flagged = (props) => <Washed fill="warningFill" line="underline" {...props} />;
export const Removed = (props) => (
  <Washed fill="errorFill" line="line-through" style={{ textDecorationColor: useColors().text }} {...props} />
);
export const Added = (props) => <Washed bold fill="goodFill" line="none" {...props} />;

// A browser's screen reader announces these roles. A phone's reads a text as one piece, so there it is given a label.
const ROLES = Platform.select({ web: { removed: 'deletion', added: 'insertion' } });

const spoken = (changes, t) =>
  changes
    .map(
      ({ same, ...sides }) =>
        same ??
        ['removed', 'added']
          .filter((side) => sides[side])
          .map((side) => t(`essay.diff.spoken.${side}`, { text: sides[side] }))
          .join(' '),
    )
    .join('');

/** A text with what `changesBetween` found marked in it. */
export function Changes({ changes, ...props }) {
  const t = useT();
  return (
    <Text selectable aria-label={ROLES ? undefined : spoken(changes, t)} {...props}>
      {changes.map(({ same, removed = '', added }, index) => (
        <Fragment key={index}>
          {same}
          {removed ? <Removed role={ROLES?.removed}>{removed}</Removed> : null}
          {added && /\S$/.test(removed) ? THIN_SPACE : null}
          {added ? <Added role={ROLES?.added}>{added}</Added> : null}
        </Fragment>
      ))}
    </Text>
  );
}

/** One correction in its sentence. */
export const SentenceChange = ({ before, quote, replacement, after }) => (
  <Changes changes={[{ same: before }, { removed: quote, added: replacement }, { same: after }]} />
);

export function ChangesKey() {
  const t = useT();
  return (
    <Text aria-hidden variant="footnote">
      <Removed>{t('essay.diff.removed')}</Removed>
      {'   '}
      <Added>{t('essay.diff.added')}</Added>
    </Text>
  );
}

export const signed = (change) => `${change < 0 ? '−' : change > 0 ? '+' : '±'}${Math.abs(change)}`;

/** A rise is green. A fall is grey, never red. */
export const ScoreChange = ({ change, children, ...props }) => (
  <Text tabular bold={change > 0} tone={change > 0 ? 'good' : 'secondary'} {...props}>
    {children ?? signed(change)}
  </Text>
);
