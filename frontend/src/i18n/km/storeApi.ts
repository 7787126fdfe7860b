import type { storeApi as english } from '../en/storeApi';
import type { Translation } from '../types';

export const storeApi: Translation<typeof english> = {
  errors: {
    store_required: 'សូមរៀបចំហាងរបស់អ្នកជាមុនសិន។',
    section_limit_reached: 'ហាងមួយអាចមានយ៉ាងច្រើន {{limit}} ផ្នែក។ សូមលុបមួយ ដើម្បីបន្ថែមថ្មី។',
    product_limit_reached: 'ហាងមួយអាចមានទំនិញយ៉ាងច្រើន {{limit}} មុខ។ សូមលុបមួយ ដើម្បីបន្ថែមថ្មី។',
  },
};
