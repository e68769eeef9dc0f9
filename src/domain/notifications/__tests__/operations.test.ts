import { listSchedulerOperations } from '../operations';

function createRequest(identifier, overrides = {}) {
  return { identifier, trigger: { type: 'daily', time: '08:00' }, timeZoneId: 'UTC', ...overrides };
}

function describeOperations(scheduled, planned, options = {}) {
  return listSchedulerOperations(scheduled, planned, {
    requestLimit: 64,
    rearmedIdentifiers: [],
    epochMs: 1000,
    ...options,
  }).map(({ type, identifier, request }) => `${type} ${identifier ?? request.identifier}`);
}

const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((identifier) => createRequest(identifier));

it('leaves unchanged requests alone', () => {
  expect(describeOperations([a, b], [a, b])).toEqual([]);
});

it('schedules new requests before cancelling obsolete ones', () => {
  expect(describeOperations([a], [b])).toEqual(['schedule b', 'cancel a']);
});

it('cancels one request at a time at the limit', () => {
  expect(describeOperations([a, b], [c, d], { requestLimit: 2 })).toEqual([
    'cancel a',
    'schedule c',
    'cancel b',
    'schedule d',
  ]);
});

it('replaces a request from another time zone', () => {
  expect(describeOperations([a], [{ ...a, timeZoneId: 'Asia/Tokyo' }])).toEqual(['schedule a']);
});

it('schedules unchanged requests again on demand', () => {
  expect(describeOperations([a], [a], { rearmedIdentifiers: ['a'] })).toEqual(['schedule a']);
});

it('keeps a late one-off request without scheduling it again', () => {
  const late = createRequest('late', { trigger: { type: 'date', epochMs: 500 } });
  expect(describeOperations([late], [late], { rearmedIdentifiers: ['late'] })).toEqual([]);
});
