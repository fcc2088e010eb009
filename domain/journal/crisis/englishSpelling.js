// Chat spelling, disguised words and full forms, brought to the one spelling that the patterns use.
const SPELLINGS = [
  [/['’‘`´]/g, ''],
  [/([a-z])\1{2,}/g, '$1'],
  [/[-_…]|\.{2,}/g, ' '],
  [/\bk[i1!*]{1,2}[l1*]{1,2}(?=ing\b|ed\b|\b)/g, 'kill'],
  [/\bd[1*][e3]\b|\bdi3\b/g, 'die'],
  [/\b(?:s[u*][i1*]?[cs][i1*]?c?[i1*]d|suiscid|sucid|sewer ?s?l?id|sewer ?cid)(?=e|al)/g, 'suicid'],
  [/\bun ?aliv(e|ing|ed)\b/g, 'unaliv$1'],
  [/\b(?:m[ye] ?self|myslef|mysef|myselfe)\b(?! ?(?:harm|injur|mutil|esteem|worth))/g, 'myself'],
  [/\b(?:wanna|wana|want 2)\b/g, 'want to'],
  [/\b(?:gonna|gona|gunna|finna)\b/g, 'going to'],
  [/\b(do|does|did|is|was|would|could|should|have|had) not\b/g, '$1nt'],
  [/\bcan ?not\b/g, 'cant'],
  [/\bwill not\b/g, 'wont'],
  [/\bi am\b/g, 'im'],
  [/\bi will\b/g, 'ill'],
  [/\bi would\b/g, 'id'],
  [/\b(should|would|could)(?:ve| of)\b/g, '$1 have'],
  [/\bb\b(?= (?:alive|here|dead|gone))/g, 'be'],
  [/ (?:n|&) /g, ' and '],
  [/\bidk\b/g, 'i dont know'],
  [/\b(?:no ?one|no1)\b/g, 'nobody'],
  [/\beverybody\b/g, 'everyone'],
  [/\banybody\b/g, 'anyone'],
  [/\bany more\b|\bany longer\b/g, 'anymore'],
  [/\babt\b/g, 'about'],
  [/\bw\/o\b/g, 'without'],
  [/\bslep\b/g, 'sleep'],
  [/\bgood bye/g, 'goodbye'],
  [
    /\b(?:just|really|rly|honestly|literally|actually|even|ever|kinda|seriously|fucking|lowkey|simply|genuinely|truly|probably|maybe|already|finally|still|also|sometimes|completely|totally)\b/g,
    '',
  ],
  [/ {2,}/g, ' '],
];

export const respell = (sentence) =>
  /[a-z]/.test(sentence) ? SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), sentence).trim() : '';
