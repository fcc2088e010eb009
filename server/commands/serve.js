import { listen, openServer } from '../start.js';

export const usage = 'serve';
export const summary = 'Serve the API and the web app';

export async function run({ config }) {
  await listen(await openServer(config));
}
