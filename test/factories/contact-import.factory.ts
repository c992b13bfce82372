import { randomUUID } from 'node:crypto';

export function buildContactImport(overrides = {}) {
  return {
    id: randomUUID(),
    fileName: 'customers.csv',
    status: 'mapping',
    rowCount: 4,
    processedRowCount: 0,
    outcomeCounts: { created: 2, updated: 1, unchanged: 0, rejected: 1 },
    createdBy: randomUUID(),
    createdAt: '2027-01-12T09:00:00.000Z',
    mapping: { targets: ['name', 'ignore', 'ignore'], dateOrder: 'unspecified', decimalSeparator: 'unspecified' },
    columns: [
      { header: 'Name', isEmpty: false, samples: ['Tom Becker'] },
      { header: 'Hotel', isEmpty: false, samples: ['Casa Verde'] },
      { header: 'Pager', isEmpty: true, samples: [] },
    ],
    ...overrides,
  };
}
