import { orderOf } from '#domain/records/index.js';

// Past this many changes at once, one sort beats a search and a splice for each.
const FEW = 32;

function placeOf(list, record, order) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (order(list[middle], record) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Few comparisons when `added` is much the shorter, as it is while a large store loads. */
function mergeSorted(list, added, order) {
  const merged = [];
  let next = 0;
  for (const record of added) {
    for (const place = placeOf(list, record, order); next < place; next++) merged.push(list[next]);
    merged.push(record);
  }
  return merged.concat(list.slice(next));
}

/** The live records of each type, in order. A list is sorted when first asked for, and replaced when it changes. */
export function createSortedLists() {
  const types = new Map();

  function entryOf(type) {
    if (!types.has(type)) types.set(type, { list: [], order: orderOf(type), removed: new Set(), added: new Set() });
    return types.get(type);
  }

  function of(type) {
    const entry = entryOf(type);
    const { removed, added, order } = entry;
    if (removed.size + added.size > FEW) {
      const staying = removed.size ? entry.list.filter((record) => !removed.has(record)) : entry.list;
      entry.list = mergeSorted(staying, [...added].sort(order), order);
    } else if (removed.size + added.size > 0) {
      const list = entry.list.slice();
      for (const record of removed) list.splice(placeOf(list, record, order), 1);
      for (const record of added) list.splice(placeOf(list, record, order), 0, record);
      entry.list = list;
    } else return entry.list;
    removed.clear();
    added.clear();
    return entry.list;
  }

  return {
    /** Either may be missing or a tombstone. */
    replace(before, after) {
      if (before && !before.deleted) {
        const { added, removed } = entryOf(before.type);
        if (!added.delete(before)) removed.add(before);
      }
      if (!after.deleted) entryOf(after.type).added.add(after);
    },
    of,
    /** Does now the sorting that the next `of` would have to do. */
    sortAll: () => types.forEach((_entry, type) => of(type)),
  };
}
