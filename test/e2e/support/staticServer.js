const { createServer } = require('node:http');
const serveStaticFiles = require('serve-handler');
const { APP_PORT, BUILD_DIRECTORY } = require('./environment');

createServer((request, response) => serveStaticFiles(request, response, { public: BUILD_DIRECTORY })).listen(
  APP_PORT,
  '127.0.0.1',
);
