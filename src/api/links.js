// A snapshot can be several megabytes on a slow connection.
const PUBLISH_TIMEOUT_MS = 60_000;

export const createLink = (api, {noteId, snapshot}) =>
  api.sendRequest('POST', '/links', {
    json: {noteId, snapshot},
    timeoutMs: PUBLISH_TIMEOUT_MS,
  });

export const listLinks = async api =>
  (await api.sendRequest('GET', '/links')).links;

export const deleteLink = (api, linkId) =>
  api.sendRequest('DELETE', `/links/${linkId}`);
