import { expect, test } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import type { Board } from './schemas.js';

/** Oldest first: a late repair, a critical request, a patrol and a diagnosis request. */
async function createBoardFixture() {
  const fixture = await createServiceFixture();
  const { server, dispatcher, createRequest, createOrder } = fixture;
  const names = new Map<string, string>();
  function addItem(name: string, { id }: { id: string }) {
    names.set(id, name);
    server.clock.advance(1);
  }
  addItem(
    'late',
    await createOrder({ requestId: (await createRequest()).id, dueDate: '2020-01-01' }),
  );
  addItem('critical', await createRequest({ eventId: fixture.raiseAlarm().id }));
  addItem('patrol', await createOrder({ type: 'patrol' }));
  addItem('diagnosis', await createRequest({ kind: 'diagnosis' }));
  await fixture.completeOrder(await createOrder());

  async function fetchBoard(query = '') {
    const { body } = await dispatcher.get<Board>(`/dispatch-board?${query}`);
    return { ...body, names: body.items.map(({ id }) => names.get(id)) };
  }
  return { ...fixture, fetchBoard };
}

test('the board lists waiting requests and open orders, oldest first', async () => {
  const { fetchBoard } = await createBoardFixture();

  const board = await fetchBoard();

  expect(board.names).toEqual(['late', 'critical', 'patrol', 'diagnosis']);
  expect(board.counts).toEqual({ requests: 2, orders: 2, overdue: 1, critical: 1, unassigned: 0 });
  expect(board.items).toMatchObject([
    {
      request: { status: 'assigned' },
      order: { overdue: true, technician: { displayName: 'technician' } },
    },
    { severity: 'critical', unitName: 'Unit 1', order: null },
    { request: null, order: { type: 'patrol', overdue: false } },
    { severity: null, request: { kind: 'diagnosis' } },
  ]);
});

test('filters narrow the board', async () => {
  const { technician, fetchBoard } = await createBoardFixture();
  const expectedNames = {
    'filter=requests': ['critical', 'diagnosis'],
    'filter=orders': ['late', 'patrol'],
    'filter=overdue': ['late'],
    'filter=critical': ['critical'],
    'filter=unassigned': [],
    'stationId=other': [],
    [`technicianId=${technician.user.id}`]: ['late', 'patrol'],
  };

  for (const [query, names] of Object.entries(expectedNames)) {
    expect((await fetchBoard(query)).names, query).toEqual(names);
  }
});

test.each([
  ['oldest', ['diagnosis']],
  ['newest', ['late']],
])('the board is paged %s first', async (sort, expectedNames) => {
  const { fetchBoard } = await createBoardFixture();

  const { nextCursor } = await fetchBoard(`sort=${sort}&limit=3`);

  expect((await fetchBoard(`sort=${sort}&cursor=${nextCursor}`)).names).toEqual(expectedNames);
});

test("the workload counts each technician's open and overdue orders", async () => {
  const { server, organization, dispatcher } = await createBoardFixture();
  server.signIn({ role: 'technician', orgId: organization.id, displayName: 'Idle' });

  expect((await dispatcher.get('/technicians')).body).toMatchObject({
    items: [
      { displayName: 'Idle', openOrderCount: 0, overdueOrderCount: 0, nextDueDate: null },
      {
        displayName: 'technician',
        openOrderCount: 2,
        overdueOrderCount: 1,
        nextDueDate: '2020-01-01',
      },
    ],
  });
});
