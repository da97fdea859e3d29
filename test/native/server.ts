import { startTestServer } from '../support/server';

const server = await startTestServer();
process.once('disconnect', () => void server.close());
process.send!(server.url);
