import { executeOperation } from '@super-delivery/backend/src/router';

import { setUpBackend } from '../support/testBackend';

const backend = setUpBackend();
const signedOutCaller = { uid: null, ipAddress: '127.0.0.1' };

it('answers ping without an account', async () => {
  await expect(backend.call(null, 'ping', {})).resolves.toEqual({});
});

it.each([null, 'ping', {}, { name: 'constructor', input: {} }])(
  'refuses the request %j as unknown_operation',
  async (request) => {
    await expect(executeOperation(backend.context, request, signedOutCaller)).rejects.toMatchObject(
      {
        errorReason: 'unknown_operation',
      },
    );
  },
);
