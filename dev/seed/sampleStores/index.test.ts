import { isWithinDeliveryRadius } from '@super-delivery/domain';

import { SAMPLE_STORES } from '.';
import { TEST_POSITION } from '../../testLogins';

it('has only stores that deliver to TEST_POSITION', () => {
  const outOfRangeStores = SAMPLE_STORES.filter(
    ({ fields }) => !isWithinDeliveryRadius(fields, TEST_POSITION),
  );
  expect(outOfRangeStores).toEqual([]);
});
