export type CommonErrorReason =
  | 'internal'
  | 'network_unavailable'
  | 'unknown_operation'
  | 'unauthenticated'
  | 'profile_required'
  | 'account_suspended'
  | 'permission_denied'
  | 'not_found'
  | 'rate_limited'
  | 'invalid_input'
  | 'required'
  | 'text_too_short'
  | 'text_too_long'
  | 'number_too_small'
  | 'number_too_large'
  | 'too_many_items'
  | 'outside_cambodia'
  | 'phone_invalid'
  | 'phone_not_cambodian'
  | 'phone_not_mobile'
  | 'amount_invalid'
  | 'amount_ambiguous'
  | 'code_format';

/** Values that the user-facing message interpolates, such as `limit` or `field`. */
export type ErrorParameters = Record<string, string | number>;
