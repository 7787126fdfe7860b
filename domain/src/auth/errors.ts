export type AuthErrorReason =
  | 'sign_in_code_incorrect'
  | 'sign_in_code_expired'
  | 'sign_in_code_locked'
  | 'sign_in_resend_too_early'
  | 'sign_in_quota_exceeded'
  | 'sms_unavailable';
