import { readBasePort } from '../../dev/cli/environment';
import { getFunctionsUrl, LOOPBACK_HOST } from '../../dev/emulatorAddresses';
import type { SmsMessage } from '../../dev/functions/fakeSmsSender';

/** Returns the digits of the last code that the emulated functions sent to the E.164 `phone`. */
export async function readSmsCode(phone: string, digitCount: number): Promise<string> {
  const response = await fetch(`${getFunctionsUrl(LOOPBACK_HOST, readBasePort())}/listSmsMessages`);
  const messages = ((await response.json()) as SmsMessage[]).filter(
    (message) => message.phone === phone,
  );
  const code = new RegExp(`\\b\\d{${digitCount}}\\b`).exec(messages.at(-1)?.text ?? '')?.[0];
  if (!code) throw new Error(`no SMS with a ${digitCount}-digit code was sent to ${phone}`);
  return code;
}
