export type UserErrorReason = never;
