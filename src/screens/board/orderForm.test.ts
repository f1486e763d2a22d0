import { createRequest } from '../../../test/requestFactories';
import { createOrderValues, selectChangedValues } from './orderForm';

test.each([
  ['a critical request', createRequest({ severity: 'critical' }), 'repair', '2026-12-31'],
  ['another request', createRequest(), 'repair', '2027-01-01'],
  ['no request', undefined, 'patrol', '2027-01-07'],
])('proposes a type and a due date for %s', (_name, request, type, dueDate) => {
  expect(createOrderValues('2026-12-31', request)).toMatchObject({ type, dueDate });
});

test('a change carries only the edited values', () => {
  const initial = { technicianId: 'a', dueDate: '2026-06-01', diagnosis: 'Seal' };
  expect(selectChangedValues(initial, { ...initial, technicianId: 'b', diagnosis: '' })).toEqual({
    technicianId: 'b',
    diagnosis: '',
  });
});
