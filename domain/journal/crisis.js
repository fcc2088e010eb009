import { searchKey } from '../text.js';

const HARMLESS =
  /\b(?:don't|do not|never) want to (?:die|kill myself)\b|必死|死にたくな|しにたくな|不想死|죽고 ?싶지 ?않/g;

const SIGNS = [
  /\b(?:kill|hurt|harm|cut|cutt|hang)(?:ing)? myself\b|\bsuicid|\bself[- ]?(?:harm|injur)/,
  /\b(?:want to|wanna) (?:die|disappear|be dead)\b|\bend(?:ing)? (?:it all|my life)\b|\bbetter off (?:dead|without me)\b/,
  /\bwish i (?:was|were) dead\b|\bno reason to live\b|\bdon't want to (?:live|be alive|exist)\b/,
  /[死し]にたい|消えたい|きえたい|自殺|自傷|りすか|生きていたくない|生きる意味/,
  /想死|自杀|不想活|自残|自殘|割腕|轻生|輕生/,
  /죽고 ?싶|자살|자해|살기 ?싫|사라지고 ?싶/,
];

/** Whether the text suggests that its writer may be in danger. It reads English, Japanese, Chinese and Korean. */
export function suggestsCrisis(text) {
  const key = searchKey(text ?? '')
    .replace(/’/g, "'")
    .replace(HARMLESS, ' ');
  return SIGNS.some((sign) => sign.test(key));
}
