import attempt from 'lodash/attempt.js';

// Rows are packed into buckets of JSON text: few enough to load fast, small enough to rewrite on each save, and far
// below Android's 2 MB a value. A bucket is never changed. A write adds new ones and then replaces the head, which
// lists those in use, so it is atomic even where the storage writes key by key.

const BUCKET_LENGTH = 48_000;
const HEAD = 'head';
// Quotes inside a string are escaped, so no text that a student typed can look like this.
const ROW_START = /(?=\{"record":\{")/;

const isHead = (head) => Array.isArray(head?.buckets) && Array.isArray(head.setAside) && head.next > 0 && head.state;
const isRow = (row) => Boolean(row?.record?.id && row.record.data);
const serialsOn = async (disk) => (await disk.keys()).map(Number).filter(Number.isInteger);

export async function readHead(disk) {
  const head = attempt(JSON.parse, (await disk.get([HEAD]))[0]);
  if (isHead(head)) return head;
  const buckets = (await serialsOn(disk)).sort((a, b) => a - b);
  return { buckets, setAside: [], next: (buckets.at(-1) ?? 0) + 1, state: buckets.length ? { damaged: true } : {} };
}

/** A bucket's rows. Of one that is not `whole`, it gives each row that can be read by itself. */
function unpack(text) {
  const rows = attempt(JSON.parse, text);
  if (Array.isArray(rows) && rows.every(isRow)) return { rows, whole: true };
  const pieces = typeof text === 'string' ? text.split(ROW_START) : [];
  const read = pieces.map((piece) => attempt(JSON.parse, piece.slice(0, piece.lastIndexOf('}') + 1)));
  return { rows: read.filter(isRow), whole: false };
}

function pack(rows, firstSerial) {
  const buckets = [];
  let length = Infinity;
  for (const row of rows) {
    const text = JSON.stringify(row);
    if (length + text.length > BUCKET_LENGTH) {
      buckets.push({ serial: firstSerial + buckets.length, rows: [], texts: [] });
      length = 0;
    }
    buckets.at(-1).rows.push(row);
    buckets.at(-1).texts.push(text);
    length += text.length;
  }
  return buckets;
}

/** The layout of one account's rows in a storage. Each method takes the `disk` of a storage transaction. */
export function createBuckets() {
  const contents = new Map();
  const homes = new Map();
  const broken = new Set();
  let head = { state: {} };

  function adopt(nextHead, buckets) {
    head = nextHead;
    for (const { serial, rows } of buckets) {
      contents.set(serial, rows);
      for (const row of rows) homes.set(row.record.id, serial);
    }
    const inUse = new Set(head.buckets);
    for (const serial of contents.keys()) if (!inUse.has(serial)) contents.delete(serial);
  }

  return {
    /**
     * What sync remembers beside the rows. When rows may be missing, `damaged` is set until sync has started over,
     * and `damageUntold` until the student has been told.
     */
    state: () => head.state,

    head: () => head,

    isAllRead: () => head.buckets.every((serial) => contents.has(serial)),

    /** The rows of up to `limit` buckets not read yet: any at first, then those that other tabs wrote. */
    async readNew(disk, limit = Infinity) {
      const stored = await readHead(disk);
      const unread = stored.buckets.filter((serial) => !contents.has(serial)).slice(0, limit);
      const texts = unread.length ? await disk.get(unread.map(String)) : [];
      const read = unread.map((serial, index) => ({ serial, ...unpack(texts[index]) }));
      for (const { serial, whole } of read) if (!whole) broken.add(serial);

      // A broken bucket is set aside, which means that it is never removed.
      const newlyBroken = stored.buckets.filter((serial) => broken.has(serial) && !stored.setAside.includes(serial));
      stored.setAside.push(...newlyBroken);
      if (newlyBroken.length) Object.assign(stored.state, { damaged: true, damageUntold: true });
      adopt(stored, read);
      return read.flatMap(({ rows }) => rows);
    },

    /** Removes what an interrupted write left behind. */
    async sweep(disk) {
      const kept = new Set([...head.buckets, ...head.setAside]);
      const strays = (await serialsOn(disk)).filter((serial) => !kept.has(serial));
      if (strays.length) await disk.remove(strays.map(String));
    },

    /** Writes rows and the state. Call the function that it gives once the transaction has committed. */
    async write(disk, rows, state) {
      // The newest bucket is the only one with room, so it takes part in every write.
      const touched = rows.length ? [...rows.map((row) => homes.get(row.record.id)), head.buckets.at(-1)] : [];
      const replaced = new Set(touched.filter((serial) => contents.has(serial)));
      const changed = new Map(rows.map((row) => [row.record.id, row]));
      const stays = (serial, { id }) => homes.get(id) === serial && !changed.has(id);
      const staying = [...replaced].flatMap((serial) =>
        contents.get(serial).filter((row) => stays(serial, row.record)),
      );

      // Rows that change together are packed together, as the server's answer will change them together again.
      const added = pack([...staying, ...changed.values()], head.next);
      const nextHead = {
        buckets: [...head.buckets.filter((serial) => !replaced.has(serial)), ...added.map(({ serial }) => serial)],
        setAside: head.setAside,
        next: head.next + added.length,
        state,
      };
      if (added.length) await disk.set(added.map(({ serial, texts }) => [String(serial), `[${texts.join(',')}]`]));
      await disk.set([[HEAD, JSON.stringify(nextHead)]]);
      const spent = [...replaced].filter((serial) => !head.setAside.includes(serial));
      if (spent.length) await disk.remove(spent.map(String));
      return () => adopt(nextHead, added);
    },
  };
}
