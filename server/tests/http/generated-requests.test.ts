import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ADDRESS, BREAKER, CABLE, LOGIN, saveQuote, startSeededServer } from '../support/builders';
import {
  fillPath,
  type JsonSchema,
  type Operation,
  OPERATIONS,
  resolveSchema,
} from '../support/openapi-operations';

const RUN_COUNT_PER_OPERATION = 25;

// Existing values let a request pass validation and reach the services.
const EXISTING_VALUES: Record<string, string[]> = {
  id: ['list-1', 'quote-1', 'line-1'],
  articleNumber: [BREAKER.articleNumber, CABLE.articleNumber],
  articles: [BREAKER.articleNumber],
  quoteLineId: ['line-1', 'line-2'],
  customerNumber: [LOGIN.customerNumber],
  addressId: [ADDRESS.id],
  branchId: ['kassel'],
  defaultBranchId: ['kassel'],
};

const invalidValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(undefined, '', '\0', '%', '__proto__', 'x'.repeat(3000), -1, 0.5, 2 ** 53, '2027-02-30'),
);

function createValueArbitrary(name: string, schema: JsonSchema): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: createTypedArbitrary(name, resolveSchema(schema)), weight: 6 },
    invalidValueArbitrary,
  );
}

function createTypedArbitrary(name: string, schema: JsonSchema): fc.Arbitrary<unknown> {
  if (schema.properties) return createObjectArbitrary(Object.entries(schema.properties));
  if (schema.items) return fc.array(createValueArbitrary(name, schema.items), { maxLength: 2 });
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'integer') return fc.constantFrom(0, 1, 50, 99_999, Number.MAX_SAFE_INTEGER);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.format === 'date') return fc.constantFrom('0000-01-01', '2027-03-31', '9999-12-31');
  if (schema.format === 'date-time')
    return fc.constantFrom('0000-01-01T00:00:00+14:00', '2027-03-15T08:00:00Z');
  return fc.constantFrom(...(EXISTING_VALUES[name] ?? ['1', 'ordinary text']));
}

function createObjectArbitrary(fields: [string, JsonSchema][]) {
  return fc.record(
    Object.fromEntries(fields.map(([name, schema]) => [name, createValueArbitrary(name, schema)])),
  );
}

function createRequestArbitrary({ parameters, bodySchema }: Operation) {
  return fc.record({
    values: createObjectArbitrary(parameters.map(({ name, schema }) => [name, schema])),
    body: bodySchema ? createValueArbitrary('body', bodySchema) : fc.constant(undefined),
    idempotencyKey: fc.uuid(),
  });
}

function formatParameter(value: unknown) {
  return typeof value === 'string' ? value : JSON.stringify(value ?? null);
}

it('never answers a generated request with a server error', async () => {
  const { client, erp } = await startSeededServer({
    RATE_LIMIT_PER_MINUTE: '100000',
    LOGIN_FAILURE_LIMIT: '1000',
  });
  await saveQuote(erp).expect(204);

  for (const operation of OPERATIONS.filter(
    ({ parameters, bodySchema }) => bodySchema ?? parameters.length > 0,
  )) {
    const sender = operation.authentication === 'apiKey' ? erp : client;
    const property = fc.asyncProperty(
      createRequestArbitrary(operation),
      async ({ values, body, idempotencyKey }) => {
        const url = fillPath(operation.path, (name) => formatParameter(values[name]));

        const response = await sender[operation.method](url)
          .query({ ...values })
          .set('Idempotency-Key', idempotencyKey)
          .type('json')
          .send(JSON.stringify(body));

        expect(response.status, `${operation.method} ${url}`).toBeLessThan(500);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: RUN_COUNT_PER_OPERATION });
  }
});
