import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// `randomUUID` is missing on a plain-http page, such as a tablet on the local network gets.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
