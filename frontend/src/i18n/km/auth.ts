import type { auth as english } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof english> = {
  tagline: 'កម្ពុជាទាំងមូល\nមកដល់មាត់ទ្វារអ្នក',
  phoneTitle: 'លេខទូរសព្ទរបស់អ្នក',
  phoneHint: 'យើងនឹងផ្ញើលេខកូដ 6 ខ្ទង់តាមសារ។',
  signIn: 'ចូលគណនី',
  consent: 'ការចូលគណនី មានន័យថាអ្នកយល់ព្រមតាម',
  terms: 'លក្ខខណ្ឌ',
  privacy: 'គោលការណ៍ឯកជនភាព',
  codeTitle: 'បញ្ចូលលេខកូដ',
  codeSentTo: 'យើងបានផ្ញើលេខកូដ 6 ខ្ទង់ទៅ {{phone}}។',
  resend: 'ផ្ញើលេខកូដថ្មី',
  resendIn: 'ផ្ញើលេខកូដថ្មីក្នុង {{seconds}} វិនាទី',
  codeResent: 'លេខកូដថ្មីកំពុងផ្ញើទៅអ្នក។',
  welcome: 'សូមស្វាគមន៍',
  nameLabel: 'ឈ្មោះរបស់អ្នក',
  nameHint: 'ហាង អ្នកបើកបរ និងអតិថិជនដែលទាក់ទងជាមួយអ្នក នឹងឃើញឈ្មោះនេះ។',
  roleLabel: 'សូមជ្រើសតួនាទីរបស់អ្នក',
  roleHint: 'អ្នកមិនអាចប្ដូរតួនាទីនៅពេលក្រោយបានទេ។',
  useAnotherNumber: 'ប្រើលេខផ្សេង',
  roleDescriptions: {
    customer: 'កម្ម៉ង់ ជិះ ផ្ញើឥវ៉ាន់ ទិញ និងលក់',
    driver: 'រកចំណូលជាមួយម៉ូតូ តុកតុក ឬឡានរបស់អ្នក',
    merchant: 'លក់ពីភោជនីយដ្ឋាន ឬហាងរបស់អ្នក',
  },
  errors: {
    sign_in_code_incorrect: 'លេខកូដមិនត្រឹមត្រូវទេ។ អាចសាកបាន {{count}} ដងទៀត។',
    sign_in_code_expired: 'លេខកូដនេះផុតកំណត់ហើយ។ សូមស្នើលេខកូដថ្មី។',
    sign_in_code_locked: 'បញ្ចូលខុសច្រើនដងពេក។ សូមស្នើលេខកូដថ្មី។',
    sign_in_resend_too_early: 'យើងទើបតែផ្ញើលេខកូដ។ អ្នកអាចស្នើម្ដងទៀតក្នុង {{seconds}} វិនាទី។',
    sign_in_quota_exceeded: 'មានការស្នើលេខកូដច្រើនពេក។ សូមព្យាយាមម្ដងទៀតក្នុង {{minutes}} នាទី។',
    sms_unavailable: 'យើងមិនអាចផ្ញើសារបានទេ។ សូមព្យាយាមម្ដងទៀត។',
  },
};
