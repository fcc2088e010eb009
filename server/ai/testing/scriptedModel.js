import { EventEmitter, once } from 'node:events';
import Fastify from 'fastify';

export const SORTED = { done: ['Read chapter 3'], open: [], tomorrow: ['Read chapter 4'] };

export const completion = (content, finishReason = 'stop') => ({
  choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }],
});

export const says = (reply) => () => completion(JSON.stringify(reply));

/**
 * A model server that does as a test says, for the faults and timings that a real one cannot be made to show.
 * `answer(body, reply)` is replaceable; `hold()` keeps every answer back until the function that it gives is called.
 */
export async function startScriptedModel() {
  const app = Fastify({ forceCloseConnections: true });
  const events = new EventEmitter();
  let gate;

  const model = {
    requests: [],
    answer: says(SORTED),
    hold() {
      let open;
      gate = new Promise((resolve) => (open = resolve));
      return open;
    },
    async received(count) {
      while (model.requests.length < count) await once(events, 'request');
    },
    close: () => app.close(),
  };

  app.post('/v1/chat/completions', async (request, reply) => {
    model.requests.push(request.body);
    events.emit('request');
    await gate;
    return model.answer(request.body, reply);
  });
  model.url = await app.listen({ host: '127.0.0.1', port: 0 });
  return model;
}
