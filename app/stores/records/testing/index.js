import { openRecords, records } from '../index';
import { memoryDevice, memoryStorage } from './memoryStorage';

/** Opens the real store on an empty storage in memory and saves `edits`. Set the result's `writesLeft` to 0 to fill it. */
export async function openTestRecords(edits = []) {
  const device = memoryDevice();
  await openRecords(memoryStorage(device));
  await records.save(edits);
  return device;
}
