import type { auth as english } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof english> = {
  errors: {
    sign_in_code_incorrect: 'លេខកូដមិនត្រឹមត្រូវទេ។ អាចសាកបាន {{count}} ដងទៀត។',
    sign_in_code_expired: 'លេខកូដនេះផុតកំណត់ហើយ។ សូមស្នើលេខកូដថ្មី។',
    sign_in_code_locked: 'បញ្ចូលខុសច្រើនដងពេក។ សូមស្នើលេខកូដថ្មី។',
    sign_in_resend_too_early: 'យើងទើបតែផ្ញើលេខកូដ។ អ្នកអាចស្នើម្ដងទៀតក្នុង {{seconds}} វិនាទី។',
    sign_in_quota_exceeded: 'មានការស្នើលេខកូដច្រើនពេក។ សូមព្យាយាមម្ដងទៀតក្នុង {{minutes}} នាទី។',
    sms_unavailable: 'យើងមិនអាចផ្ញើសារបានទេ។ សូមព្យាយាមម្ដងទៀត។',
  },
};
