import { createAddress, createUser } from '../../dev/seed/accounts';
import { findByTestId, findByText } from '../support/browser';
import { advanceJob, JOURNEY_TIMEOUT_MS, setUpTripJourney } from '../support/tripJourney';

/** 4,000 m north of the fake GPS position, so the moto fare is $1.56. */
const WORK = { label: 'Work', lat: 11.587873, lng: 104.9235, text: 'Chroy Changvar Bridge' };

const { backend, openCustomerApp, openDriverApp } = setUpTripJourney();

it(
  'completes a ride to a saved address that is booked in four taps from Home',
  async () => {
    const customer = await createUser(backend);
    await createAddress(backend, customer.id, WORK);
    const customerPage = await openCustomerApp(customer.id);
    const driverPage = await openDriverApp();

    await findByTestId(customerPage, 'tile-ride').click();
    await findByTestId(customerPage, 'place-saved-0').click();
    await findByTestId(customerPage, 'vehicle-moto').click();
    await findByTestId(customerPage, 'request-ride').click();

    await findByTestId(driverPage, 'accept-offer').click();
    await findByText(customerPage, '1AB-2345').waitFor();
    await advanceJob(driverPage, customerPage, 'driver_assigned');
    await advanceJob(driverPage, customerPage, 'arrived');
    await advanceJob(driverPage, customerPage, 'in_progress');

    await findByTestId(customerPage, 'tracking-status-completed').waitFor();
    expect(await findByTestId(driverPage, 'job-done').innerText()).toContain('$1.56');
  },
  JOURNEY_TIMEOUT_MS,
);
