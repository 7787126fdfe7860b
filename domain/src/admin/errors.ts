export type AdminErrorReason =
  'approval_status_changed' | 'own_ad_not_reportable' | 'user_not_suspendable';
