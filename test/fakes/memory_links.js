/** Implements the `/links` routes of one account as a `fetch` function. Other requests fail. */
export function createMemoryLinks() {
  let linkCount = 0;
  const createResponse = (status, body) => ({
    ok: true,
    status,
    json: async () => body,
  });
  const server = {
    links: [],
    isOffline: false,
    onCreate: null,
    async fetch(url, {method, body}) {
      const {origin, pathname} = new URL(url);
      if (server.isOffline || !pathname.startsWith('/links')) {
        throw new TypeError('Network request failed');
      }
      if (method === 'POST') {
        const {noteId, snapshot} = JSON.parse(body);
        const id = String(++linkCount).padStart(22, 'a');
        const title = snapshot.entries[0].text;
        server.links.unshift({
          id,
          noteId,
          snapshot,
          title,
          url: `${origin}/s/${id}`,
          createdAt: Date.now(),
        });
        server.onCreate?.();
        return createResponse(201, server.links[0]);
      }
      if (method === 'DELETE') {
        server.links = server.links.filter(({id}) => !pathname.endsWith(id));
        return createResponse(204);
      }
      return createResponse(200, {links: server.links});
    },
  };
  return server;
}
