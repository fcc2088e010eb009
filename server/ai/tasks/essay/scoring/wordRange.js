const FROM_TO = /(\d{2,3})\s*(?:語\s*)?(?:[-–〜~]|to|and|から|以上)\s*(\d{2,3})\s*(?:words|語)/i;
const ABOUT = /(?:about|around|approximately) (\d{2,3}) words|(\d{2,3})\s*語\s*(?:程度|前後)/i;
const ABOUT_LEEWAY = 0.15;
const FEWEST_WORDS = 30;

/** "in 60–80 words", "about 100 words", 「80語程度」. */
function statedIn(prompt) {
  const text = prompt.normalize('NFKC');
  const [, min, max] = text.match(FROM_TO)?.map(Number) ?? [];
  if (min < max) return { min, max };
  const about = Number(text.match(ABOUT)?.slice(1).find(Boolean));
  return about
    ? { min: Math.round(about * (1 - ABOUT_LEEWAY)), max: Math.round(about * (1 + ABOUT_LEEWAY)) }
    : undefined;
}

/** The range to grade by, with both ends, or undefined. With only a maximum, a few words are still not an answer. */
export function rangeFor({ wordRange, prompt }) {
  const { min, max } = wordRange ?? {};
  if (!min && !max) return statedIn(prompt);
  return { min: min ?? Math.min(FEWEST_WORDS, Math.ceil(max / 2)), max: max ?? Infinity };
}
