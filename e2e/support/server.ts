import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a build on loopback, under a sub-path so that any absolute address would fail. */
export async function serve(folder) {
  const files = sirv(folder, { dev: true });
  const server = createServer((request, response) => {
    if (!request.url.startsWith('/any/folder/')) return response.writeHead(404).end();
    request.url = request.url.slice('/any/folder'.length);
    files(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/any/folder/`,
    close: () => server.close(),
  };
}
