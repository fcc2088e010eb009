import { RECORD_TYPES } from '#domain/records/index.js';
import { nameKey } from '#domain/text.js';
import attempt from 'lodash/attempt.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { readHead } from './buckets.js';

// A large store takes seconds to read on a slow phone. Its preview is a copy of the few records that Home shows, read
// first. It is only a cache: a write removes it, and one that does not match the head is passed over.

const PREVIEW = 'preview';
const NONE = Object.freeze([]);

/** A store of fewer buckets than this is read whole about as quickly. */
const LARGE_STORE = 12;

// In characters. A short list is copied whole. Of a longer one the newest are, and most of those that Home adds up.
const SHORT_LIST = 32_000;
const NEWEST = { session: 64_000, followUp: 64_000 };
const NEWEST_OF_OTHERS = 4000;

function newestWithin(list, limit) {
  let length = 0;
  return takeRightWhile(list, (record) => (length += JSON.stringify(record).length) <= limit);
}

function sampleOf(type, list) {
  const sample = newestWithin(list, NEWEST[type] ?? SHORT_LIST);
  return NEWEST[type] || sample.length === list.length ? sample : newestWithin(sample, NEWEST_OF_OTHERS);
}

/** The books that Home can show, and those that say what has become of the titles in its sessions. */
function booksBeside(sessions, books) {
  const named = new Set(sessions.flatMap(({ data }) => [data.bookId, nameKey(data.content ?? '')]));
  const isNamed = ({ id, data }) =>
    named.has(id) || [data, ...(data.formerly ?? [])].some(({ title }) => named.has(nameKey(title)));
  return books.filter((book) => book.data.state === 'reading' || isNamed(book));
}

export const wantsPreview = (head) => head.buckets.length >= LARGE_STORE;

/** `listOf(type)` must give the records of the buckets that `head` lists. */
export function writePreview(disk, head, listOf) {
  const lists = Object.fromEntries(Object.keys(RECORD_TYPES).map((type) => [type, sampleOf(type, listOf(type))]));
  lists.book = booksBeside(lists.session, listOf('book'));
  return disk.set([[PREVIEW, JSON.stringify({ next: head.next, lists })]]);
}

export const removePreview = (disk) => disk.remove([PREVIEW]);

/** The reading half of a store, over the preview. Undefined if there is none that is up to date. */
export async function readPreview(disk) {
  const preview = attempt(JSON.parse, (await disk.get([PREVIEW]))[0]);
  if (!preview?.lists || preview.next !== (await readHead(disk)).next) return undefined;
  const byId = new Map(Object.values(preview.lists).flatMap((list) => list.map((record) => [record.id, record])));
  return { get: (id) => byId.get(id), knows: (id) => byId.has(id), list: (type) => preview.lists[type] ?? NONE };
}
