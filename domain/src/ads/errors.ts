export type AdErrorReason =
  'ad_unavailable' | 'cannot_message_own_ad' | 'recipient_blocked' | 'recipient_unavailable';
