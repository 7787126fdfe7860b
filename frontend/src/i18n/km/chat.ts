import type { chat as english } from '../en/chat';
import type { Translation } from '../types';

export const chat: Translation<typeof english> = {
  inbox: {
    filters: { all: 'ទាំងអស់', buyer: 'ទិញ', seller: 'លក់' },
    notSent: 'មានសារផ្ញើមិនបាន',
    ownPreview: 'អ្នក៖ {{text}}',
    emptyTitle: 'មិនទាន់មានសារ',
    emptyMessages: {
      all: 'ការសន្ទនាជាមួយអ្នកទិញ និងអ្នកលក់ នឹងបង្ហាញនៅទីនេះ។',
      buyer: 'ផ្ញើសារទៅអ្នកលក់ នោះការសន្ទនានឹងបង្ហាញនៅទីនេះ។',
      seller: 'ពេលមានគេសួរអំពីការផ្សាយរបស់អ្នក ការសន្ទនានឹងបង្ហាញនៅទីនេះ។',
    },
  },
  sides: { buyer: 'អ្នកទិញ', seller: 'អ្នកលក់' },
  composer: { label: 'សារ', placeholder: 'សរសេរសារ', send: 'ផ្ញើ' },
  suggestions: {
    availability: 'នៅមានទេ?',
    price: 'តម្លៃអាចចរចាបានទេ?',
    meeting: 'អាចជួបគ្នាពេលណា?',
  },
  statuses: { sending: 'កំពុងផ្ញើ', sent: 'បានផ្ញើ', read: 'បានអាន' },
  notSent: 'ផ្ញើមិនបាន។ ចុចដើម្បីផ្ញើម្ដងទៀត។',
  discard: 'លុបសារដែលផ្ញើមិនបាន',
  emptyTitle: 'ចាប់ផ្ដើមសន្ទនា',
  emptyMessage: 'សួរសំណួរ ឬតថ្លៃ។ លេខទូរសព្ទរបស់អ្នកមិនត្រូវបានបង្ហាញទេ។',
  adUnavailable: 'លែងមានហើយ',
  adGone: 'ការផ្សាយនេះលែងមានហើយ។ អ្នកនៅតែអាចអានការសន្ទនានេះបាន។',
  options: 'ជម្រើសការសន្ទនា',
  block: {
    action: 'ទប់ស្កាត់ {{name}}',
    confirmTitle: 'ទប់ស្កាត់ {{name}}?',
    confirmMessage: 'អ្នកទាំងពីរមិនអាចផ្ញើសារបានទេ រហូតដល់អ្នកឈប់ទប់ស្កាត់។ គាត់នឹងមិនដឹងទេ។',
    confirm: 'ទប់ស្កាត់',
    notice: 'អ្នកបានទប់ស្កាត់ {{name}}។',
    unblock: 'ឈប់ទប់ស្កាត់',
    unblockUser: 'ឈប់ទប់ស្កាត់ {{name}}',
    unblocked: 'បានឈប់ទប់ស្កាត់ {{name}}។',
    listTitle: 'អ្នកដែលបានទប់ស្កាត់',
    emptyTitle: 'អ្នកមិនបានទប់ស្កាត់នរណាទេ',
    emptyMessage: 'ដើម្បីកុំឱ្យនរណាម្នាក់ផ្ញើសារមក សូមទប់ស្កាត់ពីម៉ឺនុយក្នុងការសន្ទនា។',
    backToAccount: 'ត្រឡប់ទៅគណនី',
  },
};
