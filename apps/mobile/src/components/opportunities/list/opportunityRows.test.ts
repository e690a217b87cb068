import { createTestOpportunity } from '../../../../testing/fixtures/opportunity';
import { createOpportunityRows } from './opportunityRows';

it('inserts one heading before each event date', () => {
  const { rows, headingIndices } = createOpportunityRows([
    createTestOpportunity({ id: 'a', eventDate: '2099-06-20' }),
    createTestOpportunity({ id: 'b', eventDate: '2099-06-20' }),
    createTestOpportunity({ id: 'c', eventDate: '2099-07-01' }),
  ]);

  expect(rows.map((row) => row.id)).toEqual(['2099-06-20', 'a', 'b', '2099-07-01', 'c']);
  expect(headingIndices).toEqual([0, 3]);
});
