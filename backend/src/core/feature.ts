import type { BackendContext, TaskName } from './context';
import type { Operation } from './operation';

export type Job = (context: BackendContext) => Promise<void>;

/** What one feature directory contributes to the deployed functions. */
export interface Feature {
  operations: Operation[];
  tasks?: Partial<Record<TaskName, (context: BackendContext, documentId: string) => Promise<void>>>;
  minuteJobs?: Job[];
  dailyJobs?: Job[];
}
