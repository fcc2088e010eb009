import keyBy from 'lodash/keyBy.js';
import { dayOf } from '../dates.js';
import { entryClock, journalDays } from '../journal/entries.js';
import { withMemory } from '../journal/memory.js';

const INLINE_MARKS = /[\\`*_[\]<>|~&$]/g;
const LINE_MARKS = /^(\d*)((?<=\d)[.)]|(?<!\d)[#+=-])/;

/** Text that Markdown shows as it was typed, line breaks included. */
function asTyped(text) {
  const lines = text
    .split(/\r\n?|\n/)
    .map((line) => line.trim().replace(INLINE_MARKS, '\\$&').replace(LINE_MARKS, '$1\\$2'));
  return lines.map((line, at) => (line && lines[at + 1] ? `${line}  ` : line)).join('\n');
}

function reflectionText(data, get, words) {
  const { summary, worries = [], decision, question, step } = withMemory(data, get);
  const parts = [summary, worries.join('\n'), decision?.sides.join(' / '), decision?.settledBy, question, step];
  const paragraphs = [`**${asTyped(words.companion)}**`, ...parts.filter(Boolean).map(asTyped)];
  return paragraphs.join('\n\n').replace(/^/gm, '> ');
}

/**
 * The journal as a Markdown file, the oldest day first, with each entry's latest reflection quoted below it.
 * `words` has the `title`, the `companion`'s name, and functions that name a `day`, a `mood` and a `feeling`.
 */
export async function exportJournal({ list, get, now }, words, { each }) {
  const reflections = keyBy(list('reflection'), 'data.sourceId');
  const blocks = [`# ${words.title}`];

  function write({ day, entries }) {
    blocks.push(`## ${words.day(day)}`);
    for (const entry of entries) {
      const { mood, feelings = [], text = '' } = entry.data;
      const heading = [entryClock(entry), mood && words.mood(mood), ...feelings.map(words.feeling)].filter(Boolean);
      const reflection = reflections[entry.id];
      blocks.push(heading.length ? `### ${heading.join(' · ')}` : '---', asTyped(text));
      if (reflection) blocks.push(reflectionText(reflection.data, get, words));
    }
  }

  await each(journalDays(list('mood')).reverse(), write, 'writing');
  return {
    name: `journal-${dayOf(now)}.md`,
    mimeType: 'text/markdown',
    text: `${blocks.filter(Boolean).join('\n\n')}\n`,
  };
}
