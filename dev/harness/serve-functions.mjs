// Serves the functions bundle at `argv[2]` from one process, on the loopback port `argv[3]`, at the emulator's paths.
// It is JavaScript so that no TypeScript loader transforms the bundle.
import { pathToFileURL } from 'node:url';
import express from 'express';

const [bundlePath, port] = process.argv.slice(2);
const loadStart = performance.now();
const functions = await import(pathToFileURL(bundlePath).href);
const loadDurationMs = performance.now() - loadStart;

/** Cloud Functions parses the body, and keeps its bytes in `rawBody`. */
const bodyOptions = { limit: '32mb', verify: (request, _response, bytes) => (request.rawBody = bytes) };

const app = express();
app.use(express.json(bodyOptions), express.raw({ ...bodyOptions, type: '*/*' }));
app.post('/events/:name', async (request, response) => {
  await functions[request.params.name].run(request.body);
  response.sendStatus(204);
});
app.use('/:projectId/:region/:name', (request, response) => functions[request.params.name](request, response));

const server = app.listen(Number(port), '127.0.0.1', () =>
  process.send({ port: server.address().port, loadDurationMs }),
);
process.on('disconnect', () => process.exit());
