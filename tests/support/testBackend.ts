import { createLocalBackend, type LocalBackend } from '../../dev/localBackend';

/** Each Jest worker has its own project, so test files run in parallel. */
export function getWorkerProjectId(workerId = process.env.JEST_WORKER_ID): string {
  return `demo-worker-${workerId}`;
}

/** Returns an in-process backend that is empty before each test of the file. */
export function setUpBackend(projectId = getWorkerProjectId()): LocalBackend {
  const backend = createLocalBackend(projectId);
  beforeEach(() => backend.reset());
  afterAll(() => backend.context.firestore.terminate());
  return backend;
}
