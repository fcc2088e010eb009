import { object } from 'yup';
import { id } from '#domain/records/fields.js';
import { quotaRoutes } from '../quota/routes.js';
import { chooseEngine } from './engines/index.js';
import { statusOf } from './models/status.js';
import { createPipeline } from './pipeline.js';
import { languageOf, readInput, readOptions, readRequestId } from './request.js';
import { TASKS } from './tasks/index.js';

const recordSchema = object({ recordId: id().required() }).strict().required();

export async function aiRoutes(app) {
  const tasks = app.config.aiTasks ?? TASKS;
  const engine = chooseEngine(app.config);
  const pipeline = createPipeline(app, engine, tasks);

  const requestOf = (task, { body, headers, user }) => ({
    user,
    task,
    input: readInput(task, body),
    saidOk: body.saidOk === true,
    context: { language: languageOf(headers['accept-language']), standInMode: headers['x-stand-in'] },
  });

  for (const task of tasks) {
    app.post(`/ai/${task.name}`, async (request) =>
      pipeline.answer({ ...readOptions(request.body), ...requestOf(task, request) }),
    );
    if (task.reuseKey) app.post(`/ai/${task.name}/price`, async (request) => pipeline.price(requestOf(task, request)));
    if (task.close) app.addHook('onClose', async () => task.close());
  }
  app.post('/ai/cancel', async ({ body, user }) => pipeline.cancel(user, readRequestId(body)));
  app.post('/ai/follow-up', async ({ body, user }) =>
    pipeline.followUps.progress(user, recordSchema.validateSync(body).recordId.toLowerCase()),
  );
  app.get('/ai/models', async () => ({ result: statusOf(app.models) }));
  app.register(quotaRoutes, { engine: engine.name });

  app.addHook('onReady', async () => pipeline.followUps.start());
  app.addHook('preClose', () => pipeline.followUps.stop());
}
