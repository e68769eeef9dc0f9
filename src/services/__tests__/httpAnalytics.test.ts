import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import axios from 'axios';

import { createHttpAnalytics } from '../httpAnalytics';

const PROPS = { type: 'glucose', anonymousId: 'anonymous-id' };
const SHORT_TIMEOUT_MS = 300;

let server;
let endpointUrl;
let receivedRequests;
let post;

/** Starts a loopback server on a free port. handleRequest decides how it responds. */
async function startServer(handleRequest) {
  receivedRequests = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    receivedRequests.push({ method, url, headers, body: JSON.parse(await readText(request)) });
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  endpointUrl = `http://127.0.0.1:${server.address().port}/events`;
}

/** track() returns nothing, so the end of its request is observed through axios. */
function waitForLastPost() {
  return post.mock.results.at(-1).value.catch((error) => error);
}

// Under Node, axios would otherwise send the request to a proxy named in the environment.
axios.defaults.proxy = false;

beforeEach(() => {
  post = jest.spyOn(axios, 'post');
});

afterEach(() => {
  jest.restoreAllMocks();
  server?.closeAllConnections();
  server?.close();
});

it('posts the name and props as JSON', async () => {
  await startServer((response) => response.end());

  createHttpAnalytics(endpointUrl).track('entryAdded', PROPS);
  await waitForLastPost();

  expect(receivedRequests).toEqual([
    {
      method: 'POST',
      url: '/events',
      headers: expect.objectContaining({ 'content-type': 'application/json' }),
      body: { name: 'entryAdded', props: PROPS },
    },
  ]);
});

it('abandons a request to a slow server after the timeout', async () => {
  await startServer(() => undefined);

  createHttpAnalytics(endpointUrl, SHORT_TIMEOUT_MS).track('entryAdded', PROPS);

  expect(await waitForLastPost()).toMatchObject({ code: 'ECONNABORTED' });
});

it.each([
  ['status 500', (response) => response.writeHead(500).end()],
  ['a reset connection', (response) => response.destroy()],
])('neither retries nor queues an event after %s', async (_name, handleRequest) => {
  await startServer(handleRequest);
  const analytics = createHttpAnalytics(endpointUrl);

  analytics.track('entryAdded', PROPS);
  await waitForLastPost();
  analytics.track('measurementCompleted', { completed: true, anonymousId: 'anonymous-id' });
  await waitForLastPost();

  expect(receivedRequests.map(({ body }) => body.name)).toEqual([
    'entryAdded',
    'measurementCompleted',
  ]);
});

it('drops events when no endpoint is set', () => {
  createHttpAnalytics(undefined).track('entryAdded', PROPS);

  expect(post).not.toHaveBeenCalled();
});
