const http = require('node:http');
const path = require('node:path');
const {pipeline} = require('node:stream');
const {getDefaultConfig} = require('expo/metro-config');
const {SERVER_PATH_PATTERN} = require('../common/api_paths.js');
const {API_PORT} = require('./ports.js');

/** Forwards `request` to the dev API server, so the app and the API share one origin. */
function proxyRequest(request, response) {
  const {url, method, headers} = request;
  const upstreamRequest = http.request(
    {host: '127.0.0.1', port: API_PORT, path: url, method, headers},
    upstreamResponse => {
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      pipeline(upstreamResponse, response, () => upstreamRequest.destroy());
    },
  );
  upstreamRequest.on('error', () => response.destroy());
  request.pipe(upstreamRequest);
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.server.enhanceMiddleware = middleware => (request, response, next) =>
  SERVER_PATH_PATTERN.test(request.url)
    ? proxyRequest(request, response)
    : middleware(request, response, next);

module.exports = config;
