import { isValidRecord } from '../records/validate.js';
import { hasSeen, historyOf, isHistory, marksOf, sinceOf, stampOf, textFieldsOf, withSeen } from './history.js';
import { differsIn, isSame, partsOf, withParts } from './parts.js';
import { compareVersions, isLater, latest } from './stamps.js';

/** Each part from the version that wrote it last. Undefined when the two together are not a valid record. */
function mergeParts(newer, older) {
  const parts = partsOf(newer.type, newer.data, older.data);
  const taken = parts.filter((part) => isLater(stampOf(older, part), stampOf(newer, part)));
  const changed = taken.filter((part) => differsIn(part, newer.data, older.data));
  const [ours, theirs] = [historyOf(newer), historyOf(older)];
  const history = { since: latest(sinceOf(newer), sinceOf(older)), whole: latest(ours.whole, theirs.whole) };
  const merged = { ...newer, data: withParts(newer.data, older.data, changed), history };

  // A key that was removed is in neither `data`, and its stamp must still beat the versions that hold it.
  const edited = new Map(Object.entries(theirs.edited ?? {}).filter(([, stamp]) => isLater(stamp, ours.whole)));
  for (const [name, stamp] of Object.entries(ours.edited ?? {})) edited.set(name, latest(stamp, edited.get(name)));
  for (const part of parts) {
    const stamp = latest(stampOf(newer, part), stampOf(older, part));
    if (stamp === stampOf(merged, part)) edited.delete(part.name);
    else edited.set(part.name, stamp);
  }
  if (edited.size) history.edited = Object.fromEntries(edited);
  return isHistory(history) && (!changed.length || isValidRecord(merged)) ? merged : undefined;
}

/** The fields of `version` whose text is not in `merged`, and that the author of `other` had not seen. */
const lostFields = (version, other, merged) =>
  textFieldsOf(version).filter(
    (field) => !isSame(version.data[field], merged.data[field]) && !hasSeen(other, version, field),
  );

/**
 * What two versions of a record come to, as `merged`. `lost` lists, for each of the two in turn, the fields whose text
 * must be kept. A tombstone wins or loses whole.
 */
export function mergeVersions(first, second) {
  const [newer, older] = compareVersions(first, second) > 0 ? [first, second] : [second, first];
  const content = (!newer.deleted && !older.deleted && mergeParts(newer, older)) || newer;

  // Where both wrote the same text, whoever sees it from now on has seen both writings.
  const sameTexts = textFieldsOf(older).filter((field) => isSame(older.data[field], newer.data[field]));
  const live = marksOf(content);
  const twins = [...marksOf(older, sameTexts), ...marksOf(newer, sameTexts)].filter((mark) => !live.includes(mark));
  const seen = [...(older.history?.seen ?? []), ...(newer.history?.seen ?? []), ...twins];

  const merged = { ...content, history: withSeen(historyOf(content), seen) };
  return { merged, lost: [lostFields(first, second, merged), lostFields(second, first, merged)] };
}

/** Whether whoever holds `version` must be sent `merged`. It may differ only in when a part was written. */
export const addsTo = (merged, version) =>
  compareVersions(merged, version) !== 0 ||
  partsOf(merged.type, merged.data, version.data).some((part) => stampOf(merged, part) !== stampOf(version, part));
