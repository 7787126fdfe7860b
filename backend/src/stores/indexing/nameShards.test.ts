import { applyNameChange, MAX_SHARD_TEXT_LENGTH } from './nameShards';

const tea = { productId: 'tea', searchText: 'tea' };
const filler = { productId: 'filler', searchText: 'x'.repeat(MAX_SHARD_TEXT_LENGTH - 3) };

it('stores the normalized name in the first shard with capacity', () => {
  const savedProducts = [{ id: 'tea', name: 'TÉA' }];
  expect(applyNameChange([[filler], []], { savedProducts })).toEqual([[filler, tea], []]);
});

it('moves a name that no longer fits to a new shard', () => {
  const savedProducts = [{ id: 'tea', name: 'Green tea' }];
  expect(applyNameChange([[filler, tea]], { savedProducts })).toEqual([
    [filler],
    [{ productId: 'tea', searchText: 'green tea' }],
  ]);
});

it('keeps the index of a shard that follows an emptied shard', () => {
  expect(applyNameChange([[tea], [filler]], { deletedProductIds: ['tea'] })).toEqual([
    [],
    [filler],
  ]);
});
