export type StoreErrorReason = never;
