import { isOnOffer } from '#domain/sync/keptTexts.js';
import { useSyncExternalStore } from 'react';
import { records } from '../../stores/records';

const NONE = Object.freeze([]);
let onOffer = NONE;

/** It is the same array until one of them comes or goes. */
function keptTextsOnOffer() {
  const now = records.list('keptText').filter((kept) => isOnOffer(kept, records.get(kept.data.sourceId)));
  if (now.length !== onOffer.length || now.some((kept, index) => kept !== onOffer[index])) onOffer = now;
  return onOffer;
}

/** The kept texts that wait for the student to choose, the oldest first. */
export const useKeptTexts = () => useSyncExternalStore(records.subscribe, keptTextsOnOffer);
