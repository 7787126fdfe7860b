import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export interface SmsSender {
  /** Resolves when the gateway accepts the message for the E.164 number `phone`. */
  send(phone: string, text: string): Promise<void>;
}

export type TaskName = 'processOrderDeadline' | 'eraseAccount';

export interface Task {
  name: TaskName;
  documentId: string;
}

export interface TaskScheduler {
  /** Runs `task` at or after `runAt`. It can be late, repeated or lost; a sweep covers a loss. */
  schedule(task: Task, runAt: number): Promise<void>;
}

/** Everything outside the process that a handler uses. Each entry point supplies its own. */
export interface BackendContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  smsSender: SmsSender;
  taskScheduler: TaskScheduler;
  /** Key of the HMAC that hashes sign-in codes, phone numbers and IP addresses. */
  hashSecret: string;
  /** Path of the place list that the build generates. */
  placeFilePath: string;
}
