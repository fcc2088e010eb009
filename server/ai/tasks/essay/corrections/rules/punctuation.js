import { isFinite } from '../../english/phrases.js';
import { isStop } from '../../english/tokenize.js';
import { append, rewrite } from '../edits.js';

const isLatinWord = ({ text }) => /^[A-Za-z]/.test(text);

/** The token after this one in the essay, which for a full stop is in the next sentence. */
const following = (token, sentence) => (token.next.tag === 'EDGE' ? sentence.following : token.next);

const HALF_WIDTH = { '，': ',', '、': ',', '。': '.', '．': '.', '！': '!', '？': '?' };

export function spaceRoundMark(mark, sentence) {
  const { prev } = mark;
  if (mark.text === '..' && prev.end === mark.start) return rewrite(prev, mark, `${prev.text}.`, 'punctuation.oneStop');
  const right = HALF_WIDTH[mark.text] ?? mark.text;
  if (!/^[,.;:!?]$/.test(right) || !/[A-Za-z\d%)]$/.test(prev.text)) return undefined;
  const next = following(mark, sentence);
  // "example.com" and "Node.js" are single words.
  const glued = next?.start === mark.end && isLatinWord(next);
  if (glued && right === '.' && (/^[a-z]{1,3}$/.test(next.text) || prev.text.length < 2) && prev.end === mark.start)
    return undefined;
  const spaced =
    prev.end < mark.start &&
    !(right === ':' && next?.text === ')') &&
    !(right === '.' && /^\d/.test(next?.text) && next.start === mark.end);
  if (!glued && !spaced && right === mark.text) return undefined;
  const why = right === mark.text ? (spaced ? 'spaceBefore' : 'spaceAfter') : 'fullWidth';
  const replacement = prev.text + right + (glued ? ` ${next.text}` : '');
  return {
    start: prev.start,
    end: (glued ? next : mark).end,
    replacement,
    why: `punctuation.${why}`,
    values: { mark: right },
  };
}

/** A title, a greeting and a signature need no full stop, and have no verb or are short. */
export function fullStop(token, { tokens }) {
  const open =
    token.next.tag === 'EDGE' && /[A-Za-z\d%]$/.test(token.text) && !isStop(token) && !/[@/]/.test(token.text);
  const capitals = tokens.filter(({ text }) => /^[A-Z]/.test(text)).length;
  if (
    !open ||
    ['PREP', 'CONJ', 'DET', 'SUB'].includes(token.tag) ||
    tokens.length < 4 ||
    !tokens.some(isFinite) ||
    capitals > tokens.length / 2
  )
    return undefined;
  const asks = isFinite(tokens[0]) || (/^(wh|how)/.test(tokens[0].word) && isFinite(tokens[1]));
  return append(token, asks ? '?' : '.', 'punctuation.end');
}
