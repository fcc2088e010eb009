import { after } from 'node:test';
import { SMALL } from '../models/catalog.js';
import { openModels } from '../models/index.js';

/** The real small models, closed when the file's tests end. They are fetched once, into the usual MODELS_DIR. */
export async function testModels(roles = SMALL) {
  const { close, ...models } = await openModels(roles, { MODEL_THREADS: '1', ...process.env });
  after(close);
  return models;
}
