import type { z } from 'zod';

import { adminOperations } from './admin';
import { adOperations } from './ads';
import { authOperations } from './auth';
import { emptySchema } from './common';
import { driverOperations } from './drivers';
import { orderOperations } from './orders';
import { photoOperations } from './photos';
import { placeOperations } from './places';
import { storeOperations } from './stores';
import { userOperations } from './users';

export const FUNCTIONS_REGION = 'asia-southeast1';

/** Input and output schemas of every operation that `handleOperation` routes. */
export const operationContracts = {
  /** Reads nothing. The app calls it to test reachability and to measure its clock offset. */
  ping: { input: emptySchema, output: emptySchema },
  ...authOperations,
  ...userOperations,
  ...storeOperations,
  ...orderOperations,
  ...driverOperations,
  ...adOperations,
  ...photoOperations,
  ...placeOperations,
  ...adminOperations,
};

type Contracts = typeof operationContracts;
export type OperationName = keyof Contracts;
/** The input as a client sends it. */
export type OperationInput<Name extends OperationName> = z.input<Contracts[Name]['input']>;
/** The input as a handler receives it, after validation and normalization. */
export type ParsedInput<Name extends OperationName> = z.output<Contracts[Name]['input']>;
export type OperationOutput<Name extends OperationName> = z.output<Contracts[Name]['output']>;

export interface OperationResponse {
  output: unknown;
  serverTime: number;
}
