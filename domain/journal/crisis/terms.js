const STEM_LENGTH = 4;
const RUN_LENGTHS = [1, 2, 3];

/** Words, their stems and their pairs. */
export function wordTerms(line) {
  const words = line.split(/[^a-z¦]/).filter(Boolean);
  return words.flatMap((word, index) => [word, `${word.slice(0, STEM_LENGTH)}-`, `${word} ${words[index + 1] ?? '$'}`]);
}

/** Short runs of characters, for languages whose spaces don't divide their words. */
export function characterTerms(line) {
  const letters = `${line.replace(/[^ぁ-ー一-鿿가-힣¦]/g, '')}$`;
  return RUN_LENGTHS.flatMap((length) =>
    Array.from({ length: letters.length - length + 1 }, (_, start) => letters.slice(start, start + length)),
  );
}
