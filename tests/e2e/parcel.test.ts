import { DELIVERY_CODE_LENGTH } from '@super-delivery/domain';

import { createUser } from '../../dev/seed/accounts';
import { findByTestId } from '../support/browser';
import { readSmsCode } from '../support/sms';
import { advanceJob, JOURNEY_TIMEOUT_MS, setUpTripJourney } from '../support/tripJourney';

const RECEIVER_PHONE = '+85512777002';

const { backend, openCustomerApp, openDriverApp } = setUpTripJourney();

it(
  'delivers a parcel with the code that the receiver got by SMS',
  async () => {
    const senderPage = await openCustomerApp((await createUser(backend)).id);
    const driverPage = await openDriverApp();

    await findByTestId(senderPage, 'tile-express').click();
    await findByTestId(senderPage, 'express-dropoff').click();
    await findByTestId(senderPage, 'place-search').fill('toul tompong');
    await findByTestId(senderPage, 'place-result-0').click();
    await findByTestId(senderPage, 'confirm-location').click();
    await findByTestId(senderPage, 'receiver-name').fill('Vanna Keo');
    await findByTestId(senderPage, 'receiver-phone').fill('012 777 002');
    await findByTestId(senderPage, 'parcel-size-M').click();
    const quotedFee = await findByTestId(senderPage, 'express-fee').innerText();
    await findByTestId(senderPage, 'send-parcel').click();

    await findByTestId(driverPage, 'accept-offer').click();
    await advanceJob(driverPage, senderPage, 'driver_assigned');
    await advanceJob(driverPage, senderPage, 'picked_up');
    const code = await readSmsCode(RECEIVER_PHONE, DELIVERY_CODE_LENGTH);
    await findByTestId(driverPage, 'delivery-code-input').fill(code);
    await findByTestId(driverPage, 'confirm-delivery-code').click();

    await findByTestId(senderPage, 'tracking-status-delivered').waitFor();
    expect(await findByTestId(driverPage, 'job-done').innerText()).toContain(quotedFee);
  },
  JOURNEY_TIMEOUT_MS,
);
