export type PhotoErrorReason = never;
