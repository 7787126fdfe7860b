import type { photos as english } from '../en/photos';
import type { Translation } from '../types';

export const photos: Translation<typeof english> = {
  camera: 'ថតរូប',
  library: 'ជ្រើសរូប',
  remove: 'ដករូបចេញ',
  moveEarlier: 'រំកិលរូបទៅមុខ',
  cover: 'រូបគម្រប',
  numbered: 'រូបទី {{number}}',
  count: '{{current}} ក្នុងចំណោម {{limit}}',
  cameraDenied:
    'Super Delivery មិនមានសិទ្ធិប្រើកាមេរ៉ាទេ។ សូមអនុញ្ញាតក្នុងការកំណត់ ជ្រើសរូបដែលមានស្រាប់ ឬបន្តដោយគ្មានរូប។',
  openSettings: 'បើកការកំណត់',
  pickerFailed: 'មិនអាចបើករូបនេះបានទេ។ សូមសាករូបផ្សេង ឬបន្តដោយគ្មានរូប។',
  uploadFailed: 'រូបមួយមិនទាន់បានបញ្ជូនទេ។ {{reason}}',
  stages: {
    waiting: 'កំពុងរង់ចាំ',
    resizing: 'កំពុងរៀបចំ',
    uploading: 'កំពុងបញ្ជូន',
  },
  errors: {
    photo_invalid: 'ឯកសារនេះមិនមែនជារូបដែលយើងអាចអានបានទេ។',
    photo_too_large: 'រូបមួយមិនអាចធំជាង {{limit}} MB ទេ។',
    photo_too_many_pixels: 'រូបមួយមិនអាចលើស {{limit}} មេហ្គាភិចសែលទេ។',
    photo_missing: 'រូបមួយផុតកំណត់ហើយ។ សូមដកវាចេញ ហើយបន្ថែមម្ដងទៀត។',
  },
};
