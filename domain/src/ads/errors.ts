export type AdErrorReason = never;
