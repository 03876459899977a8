// Runs the dev server in a child process. The argument is JSON with `databaseUrl` and `port`.
import path from 'node:path';
import {startDevServer} from '../../../dev/server.js';

const server = await startDevServer({
  ...JSON.parse(process.argv[2]),
  publicUrl: 'http://127.0.0.1',
  inboxPort: 0,
  webDirectory: path.join(import.meta.dirname, '../../../dist/dev'),
});
process.once('disconnect', () => process.exit());
process.send(server.server.address().port);
