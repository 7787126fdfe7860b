export const auth = {
  errors: {
    sign_in_code_incorrect: 'That code is not right. Tries left: {{count}}.',
    sign_in_code_expired: 'That code has expired. Ask for a new one.',
    sign_in_code_locked: 'Too many wrong tries. Ask for a new code.',
    sign_in_resend_too_early: 'We just sent a code. You can ask for another in {{seconds}} s.',
    sign_in_quota_exceeded: 'Too many codes were requested. Try again in {{minutes}} min.',
    sms_unavailable: 'We could not send the text message. Please try again.',
  },
};
