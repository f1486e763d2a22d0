export const orders = {
  title: 'My orders',
  emptyTitle: 'No orders assigned',
  emptyMessage: 'Work that your dispatcher assigns to you appears here.',
  noOrganization: 'You are not in a service team yet. Ask your dispatcher for an invitation code.',
};
