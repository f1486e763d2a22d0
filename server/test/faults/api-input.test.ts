import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAccessFixture } from '../access/access-fixture.js';
import { listDocumentedFields, routeExpectations } from '../access/load-expectations.js';
import { sendRequest } from '../access/send-request.js';
import { corruptValueArbitrary, listPaths, replaceMember } from './corrupt-values.js';

const RUNS_PER_FIELD = 15;

const cases = routeExpectations
  .map(([route, value]) => [route, [value].flat()[0], listDocumentedFields(route)])
  .filter(([, , fields]) => fields.query.length + fields.body.length > 0);

test.each(cases)(
  '%s answers a corrupt field without a server error',
  async (route, expectation, fields) => {
    const fixture = await createAccessFixture();
    const request = await expectation.prepare(fixture);
    const validBody = request.insiderBody ?? request.body;
    const paths = [
      ...fields.query.map(name => ['query', name]),
      ...fields.body.map(name => ['body', name]),
      ...listPaths(fields.body.length > 0 && { body: validBody }).filter(path => path.length !== 2),
    ];

    const property = fc.asyncProperty(
      fc.constantFrom(...paths),
      corruptValueArbitrary,
      async (path, value) => {
        // A repeated client id would be answered from the first request.
        const body = validBody?.id ? { ...validBody, id: randomUUID() } : validBody;
        const input = replaceMember(
          { query: request.query ?? {}, body },
          path,
          path[0] === 'query' && typeof value === 'object' ? JSON.stringify(value) : value,
        );
        const { status, text } = await sendRequest(
          fixture,
          route,
          { ...request, ...input },
          request.insider.token,
        );
        expect(status, text).toBeLessThan(500);
      },
    );
    await fc.assert(property, {
      seed: 1,
      numRuns: RUNS_PER_FIELD * paths.length,
      endOnFailure: true,
    });
  },
);
