import { SECOND_MS } from '@super-delivery/domain';

import type { SmsSender } from '../core/context';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const ACCEPTED_STATUS = 202;

export interface KannelConfig {
  /** The gateway's `sendsms` endpoint, for example `https://sms.example.com/cgi-bin/sendsms`. */
  url: string;
  username: string;
  password: string;
  senderName: string;
}

export function createKannelSmsSender({
  url,
  username,
  password,
  senderName,
}: KannelConfig): SmsSender {
  return {
    async send(phone, text) {
      const isAscii = /^[ -~]*$/.test(text);
      const requestUrl = new URL(url);
      // URLSearchParams encodes `+`, which Kannel would otherwise read as a recipient separator.
      requestUrl.search = new URLSearchParams({
        username,
        password,
        from: senderName,
        to: phone,
        text,
        charset: 'UTF-8',
        coding: isAscii ? '0' : '2',
      }).toString();
      const response = await fetch(requestUrl, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      await response.body?.cancel();
      // The message omits the URL and the body, which can hold the password, number and code.
      if (response.status !== ACCEPTED_STATUS)
        throw new Error(`Kannel returned HTTP ${response.status}`);
    },
  };
}
