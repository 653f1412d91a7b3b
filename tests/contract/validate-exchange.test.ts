import { createExchangeValidator, type Exchange } from './validate-exchange';

function createJsonContent(requiredField: string) {
  return { content: { 'application/json': { schema: { type: 'object', required: [requiredField] } } } };
}

const OPERATION = {
  parameters: [{ name: 'ref', in: 'path', required: true, schema: { type: 'string' } }],
  requestBody: createJsonContent('name'),
  responses: { 201: createJsonContent('id') },
};
const VALID_EXCHANGE: Exchange = {
  method: 'POST',
  url: '/projects/abc/keys',
  requestBody: { name: 'web' },
  status: 201,
  responseBody: { id: '1' },
};

const validateExchange = createExchangeValidator(
  JSON.stringify({ paths: { '/projects/{ref}/keys': { post: OPERATION } } }),
);

test('accepts a valid exchange', () => {
  expect(validateExchange(VALID_EXCHANGE)).toEqual([]);
});

test.each([
  ['a wrong path', { url: '/projects/abc/key' }, 'is not an operation of the API'],
  [
    'an unknown query parameter',
    { url: '/projects/abc/keys?reveal=true' },
    'parameters must NOT have additional properties',
  ],
  ['a missing request field', { requestBody: {} }, "request must have required property 'name'"],
  ['a missing response field', { responseBody: {} }, "response must have required property 'id'"],
  ['a wrong status', { status: 200 }, 'status 200 is not documented'],
])('reports %s', (_description, change, expectedProblem) => {
  expect(validateExchange({ ...VALID_EXCHANGE, ...change })).toEqual([expect.stringContaining(expectedProblem)]);
});
