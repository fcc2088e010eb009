import { quotaRoutes } from '../quota/routes.js';
import { chooseEngine } from './engines/index.js';
import { createPipeline } from './pipeline.js';
import { languageOf, readInput, readRequestId } from './request.js';
import { TASKS } from './tasks/index.js';

export async function aiRoutes(app) {
  const engine = chooseEngine(app.config);
  const pipeline = createPipeline(app, engine);

  for (const task of TASKS) {
    app.post(`/ai/${task.name}`, async ({ body, headers, user }) =>
      pipeline.answer({
        user,
        task,
        requestId: readRequestId(body),
        input: readInput(task, body),
        context: { language: languageOf(headers['accept-language']), standInMode: headers['x-stand-in'] },
      }),
    );
    if (task.close) app.addHook('onClose', async () => task.close());
  }
  app.post('/ai/cancel', async ({ body, user }) => pipeline.cancel(user, readRequestId(body)));
  app.register(quotaRoutes, { engine: engine.name });
}
