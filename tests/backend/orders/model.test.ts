import { randomUUID } from 'node:crypto';

import { reassignOrder } from '@super-delivery/backend/src/orders/administration';
import {
  MINUTE_MS,
  orderTypeSchema,
  PARTY_ACTIONS,
  SECOND_MS,
  type OrderType,
} from '@super-delivery/domain';
import fc from 'fast-check';

import {
  buildDeliveryInput,
  buildParcelInput,
  buildRideInput,
  findOfferedDriverId,
  performAction,
  performNextStep,
  readOrder,
} from '../../../dev/seed/orders';
import { TEST_POSITION } from '../../../dev/testLogins';
import { createOrderFixtures } from '../../support/orderFixtures';
import {
  endActiveOrders,
  findViolations,
  ignoreRefusal,
  recordOrderId,
} from '../../support/orderInvariants';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const { advanceWithHeartbeat, createDriver, createShop } = createOrderFixtures(backend);

async function createSystem() {
  await backend.reset();
  const [shop, ...driverIds] = await Promise.all([
    createShop(),
    createDriver(100),
    createDriver(200),
  ]);
  return {
    ...shop,
    driverIds,
    orderIdsByRequest: new Map<string, Set<string>>(),
    orderIds: [] as string[],
  };
}
type System = Awaited<ReturnType<typeof createSystem>>;

/** Sends the request twice, as a client does after a lost response. */
async function createOrder(system: System, type: OrderType) {
  const { customerId, store, noodles, coffee } = system;
  const requestId = randomUUID();
  const sendRequest = {
    delivery: () =>
      backend.call(
        customerId,
        'createDeliveryOrder',
        buildDeliveryInput(store, [noodles, coffee], { requestId }),
      ),
    ride: () => backend.call(customerId, 'createRideOrder', buildRideInput({ requestId })),
    express: () => backend.call(customerId, 'createExpressOrder', buildParcelInput({ requestId })),
  }[type];
  const outputs = [await sendRequest(), await sendRequest()] as const;
  for (const { orderId } of outputs) recordOrderId(system.orderIdsByRequest, requestId, orderId);
  system.orderIds.unshift(outputs[0].orderId);
}

const orderTypeArbitrary = fc.constantFrom(...orderTypeSchema.options);
const commandArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 3, arbitrary: fc.constant('advance' as const) },
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        'create',
        'act',
        'release',
        'decline',
        'reassign',
        'removeItem',
        'reconnect',
        'wait',
        'loseTasks',
      ),
    },
  ),
  type: orderTypeArbitrary,
  orderIndex: fc.nat(2),
  driverIndex: fc.constantFrom(0, 1),
  party: fc.constantFrom('customerId', 'storeId', 'driverId'),
  action: fc.constantFrom(...PARTY_ACTIONS),
  durationMs: fc.constantFrom(30 * SECOND_MS, 30 * SECOND_MS, 5 * MINUTE_MS),
});
type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runCommand(system: System, command: Command): Promise<unknown> {
  const orderId = system.orderIds[command.orderIndex];
  const order = orderId === undefined ? null : await readOrder(backend, orderId);
  if (!order?.isActive || command.kind === 'create') return createOrder(system, command.type);
  const driverId = system.driverIds[command.driverIndex];
  const offeredDriverId = await findOfferedDriverId(backend, order.id);

  switch (command.kind) {
    case 'advance': {
      const isWaiting =
        ['requested', 'ready'].includes(order.status) && !order.driverId && !offeredDriverId;
      return isWaiting ? backend.runMinuteJobs() : performNextStep(backend, order);
    }
    case 'act':
      return performAction(backend, order[command.party] ?? driverId, order.id, command.action, {
        prepMinutes: 10,
        reason: 'other',
      });
    case 'release':
      return performAction(backend, order.driverId ?? driverId, order.id, 'release');
    case 'decline':
      return backend.call(offeredDriverId ?? driverId, 'declineOffer', { orderId: order.id });
    case 'reassign':
      return reassignOrder(backend.context, order.id);
    case 'removeItem':
      return backend.call(system.store.id, 'removeOrderItem', { orderId: order.id, lineId: '0' });
    case 'reconnect':
      await backend.call(driverId, 'goOffline', {});
      return backend.call(driverId, 'goOnline', { position: TEST_POSITION });
    case 'wait':
      return advanceWithHeartbeat(command.durationMs);
    case 'loseTasks':
      return backend.scheduledTasks.splice(0);
  }
}

it('keeps the order invariants after every command of a random sequence', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 40, maxLength: 40 }),
    async (commands) => {
      const system = await createSystem();
      for (const command of commands) {
        await ignoreRefusal(runCommand(system, command));
        expect(await findViolations(backend, system.orderIdsByRequest)).toEqual([]);
      }
      expect(await endActiveOrders(backend)).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 4, endOnFailure: true });
});
