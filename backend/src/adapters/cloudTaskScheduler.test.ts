import { createCloudTaskScheduler } from './cloudTaskScheduler';

const task = { name: 'processOrderDeadline', documentId: 'order-1' } as const;

it('addresses the runTask queue in the functions region', () => {
  const taskQueue = jest.fn();

  createCloudTaskScheduler({ taskQueue });

  expect(taskQueue).toHaveBeenCalledWith('locations/asia-southeast1/functions/runTask');
});

it('enqueues the task for runAt', async () => {
  const enqueue = jest.fn();

  await createCloudTaskScheduler({ taskQueue: jest.fn().mockReturnValue({ enqueue }) }).schedule(
    task,
    5000,
  );

  expect(enqueue).toHaveBeenCalledWith(task, { scheduleTime: new Date(5000) });
});
