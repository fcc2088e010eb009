// Text such as "x<y" or "<3" is no markup, so only what the apps' editors really write counts as a sign of it.
const MARKUP = /<\/[a-z][a-z\d]*>|<(?:br|hr|img|div|p|li)\b[^<>]*>|&(?:[a-z]+|#\d+|#x[\da-f]+);/i;
const BLOCKS = ['br', 'hr', 'div', 'p', 'li', 'tr', 'h1', 'h2', 'h3'];
const UNSEEN = ['style', 'script', 'rp'];
const OPENINGS = new Map(Object.entries({ li: '• ', rt: '(', td: ' ' }));

export const hasMarkup = (text) => MARKUP.test(text);

/** Resolves to a function from HTML to the text that it shows. The parser's tables are loaded only now. */
export async function loadMarkupReader() {
  const { Parser } = await import('htmlparser2');
  return (html) => {
    let text = '';
    let unseen = 0;
    const endLine = () => void (text += !text || text.endsWith('\n') ? '' : '\n');
    const parser = new Parser({
      onopentag(name) {
        if (UNSEEN.includes(name)) unseen += 1;
        if (name === 'br') text += '\n';
        else if (BLOCKS.includes(name)) endLine();
        text += OPENINGS.get(name) ?? '';
      },
      ontext: (piece) => void (text += unseen ? '' : piece),
      onclosetag(name) {
        if (UNSEEN.includes(name)) unseen -= 1;
        if (BLOCKS.includes(name)) endLine();
        if (name === 'rt') text += ')';
      },
    });
    parser.end(html);
    return text
      .split('\n')
      .map((line) => line.replaceAll('\u00A0', ' ').trim())
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim();
  };
}
