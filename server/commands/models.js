import { createModels, rolesFor } from '../ai/models/index.js';
import { printProgress } from '../ai/models/status.js';

export const usage = 'models';
export const summary = 'Fetch and check the trained models that the settings call for';

export async function run({ args, config }) {
  if (args.length > 0) throw new Error(`Usage: reading-timer ${usage}`);
  const roles = rolesFor(config);
  if (roles.length === 0) return console.log('These settings call for no model.');
  const models = createModels(config, roles);
  printProgress(models);
  await models.load();
  await models.close();
  if (roles.some((role) => !models.ready[role])) throw new Error('Some models are missing. Run this again to go on.');
  console.log(`The models are in ${config.modelsDir}`);
}
