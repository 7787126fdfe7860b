import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createUserStore, openUserStorage, writeUserValue } from './userStorage';

const useCounter = createUserStore('counter', z.object({ count: z.number() }), { count: 0 });

beforeEach(async () => {
  await AsyncStorage.clear();
  await openUserStorage('first');
});

it('opens a value in format version 1', async () => {
  await AsyncStorage.setItem('user/first/counter', '{"version":1,"data":{"count":7}}');

  await openUserStorage('first');

  expect(useCounter.getState()).toEqual({ count: 7 });
});

it('writes each change', async () => {
  useCounter.setState({ count: 3 });

  expect(await AsyncStorage.getItem('user/first/counter')).toBe('{"version":1,"data":{"count":3}}');
});

it.each(['{"version":1,"da', '{"version":1,"data":{"count":"7"}}', 'null'])(
  'starts from the initial state for the corrupt text %s',
  async (text) => {
    await AsyncStorage.setItem('user/first/counter', text);

    await openUserStorage('first');

    expect(useCounter.getState()).toEqual({ count: 0 });
  },
);

it("does not show one user's state to the next", async () => {
  useCounter.setState({ count: 3 });

  await openUserStorage('second');

  expect(useCounter.getState()).toEqual({ count: 0 });
});

it('erases all user data on sign-out', async () => {
  useCounter.setState({ count: 3 });

  await openUserStorage(null);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('ignores a late write of a signed-out user', async () => {
  await openUserStorage(null);

  await writeUserValue('first', 'counter', { count: 3 });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
