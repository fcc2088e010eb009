// Longer than the slowest request, an AI call.
export const LONGEST_DRAIN_MS = 26_000;

/** Makes `close()` finish the requests under way and then hang up. Left open, a browser's connections would hold it. */
export function drainOnClose(app) {
  const hangUp = () => app.server.closeAllConnections();
  let underWay = 0;
  let closing = false;

  app.server.on('request', (_request, response) => {
    underWay += 1;
    response.once('close', () => {
      underWay -= 1;
      if (closing && underWay === 0) hangUp();
    });
  });

  app.addHook('preClose', async () => {
    closing = true;
    setTimeout(hangUp, underWay === 0 ? 0 : LONGEST_DRAIN_MS).unref();
  });
}
