import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

/** A source of the catalog's form for these files, which are Buffers by name. */
export const sourceOf = (repo, files) => ({
  repo,
  revision: 'abc123',
  files: Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [
      name,
      { bytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') },
    ]),
  ),
});

/**
 * A model hub that serves `hub.files`, Buffers by "repo/name", with ranges. It refuses any other file, counts the bytes
 * that it has `sent`, and breaks off every reply at the byte `hub.cutAt`.
 */
export async function startHub(t, files = {}) {
  const hub = { files, sent: 0, cutAt: Infinity };
  const server = createServer(({ url, method, headers }, response) => {
    const file = hub.files[url.slice(1).replace(/\/resolve\/\w+|\?.*/g, '')];
    if (!file) return response.writeHead(403).end();
    const [, from = 0, to] = /(\d+)-(\d+)?/.exec(headers.range) ?? [];
    const [start, end] = [Number(from), Math.min(Number(to ?? Infinity) + 1, file.length)];
    const range = headers.range && { 'content-range': `bytes ${start}-${end - 1}/${file.length}` };
    response.writeHead(range ? 206 : 200, { 'accept-ranges': 'bytes', 'content-length': end - start, ...range });
    if (method === 'HEAD') return response.end();
    const part = file.subarray(start, Math.min(end, hub.cutAt));
    hub.sent += part.length;
    return end <= hub.cutAt ? response.end(part) : response.write(part, () => response.socket?.end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  hub.url = `http://127.0.0.1:${server.address().port}`;
  return hub;
}
