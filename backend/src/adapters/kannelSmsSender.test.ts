import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createKannelSmsSender } from './kannelSmsSender';

let responseStatus: number;
let receivedQuery: URLSearchParams;
const gateway = createServer((request, response) => {
  receivedQuery = new URLSearchParams(request.url?.split('?')[1]);
  response.writeHead(responseStatus, { connection: 'close' }).end();
});

function sendSms(text: string) {
  const url = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/cgi-bin/sendsms`;
  const config = { url, username: 'app', password: 'p&ss=word', senderName: 'SuperDelivery' };
  return createKannelSmsSender(config).send('+85512345678', text);
}

beforeAll(() => once(gateway.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  responseStatus = 202;
});
afterAll(() => void gateway.close());

it('sends the credentials, sender, recipient and text', async () => {
  await sendSms('123456 is your code');

  expect(Object.fromEntries(receivedQuery)).toEqual({
    username: 'app',
    password: 'p&ss=word',
    from: 'SuperDelivery',
    to: '+85512345678',
    text: '123456 is your code',
    charset: 'UTF-8',
    coding: '0',
  });
});

it('sends Khmer text as UCS-2', async () => {
  await sendSms('លេខកូដ');

  expect(receivedQuery.get('coding')).toBe('2');
});

it('keeps query syntax in the text from adding a recipient', async () => {
  await sendSms('Dara&to=+85599999999');

  expect(receivedQuery.getAll('to')).toEqual(['+85512345678']);
});

it.each([403, 503])('rejects HTTP %i with a message that holds only the status', async (status) => {
  responseStatus = status;

  await expect(sendSms('123456')).rejects.toThrow(new Error(`Kannel returned HTTP ${status}`));
});
