import assert from 'node:assert/strict';
import { test } from 'node:test';
import { languageOf } from './language.js';

test('a language is told by most of the text, and jargon and slang are English', async () => {
  const cases = {
    'I keep mixing up は and が': 'en',
    'present perfect がわからない': 'ja',
    最悪: 'ja',
    meh: 'en',
    'ngl im cooked fr': 'en',
    'ughhh soooo tireddd rn': 'en',
    'calculus integrals trigonometry homework': 'en',
    'stuck on Q7 eigenvalues matrix diagonalisation': 'en',
    'cba w revision rn ngl': 'en',
    'no me gusta la escuela': 'und',
    'Ich habe Angst vor der Prüfung': 'und',
    'Hoy estoy muy cansada': 'und',
    今天很累: 'zh',
    '오늘 너무 피곤해': 'ko',
    '😭': 'usual',
  };
  for (const [text, language] of Object.entries(cases)) assert.equal(await languageOf(text, 'usual'), language, text);
});
