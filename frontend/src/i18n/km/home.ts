import type { home as english } from '../en/home';
import type { Translation } from '../types';

export const home: Translation<typeof english> = {
  greetings: { morning: 'អរុណសួស្ដី', afternoon: 'ទិវាសួស្ដី', evening: 'សាយណ្ហសួស្ដី' },
  services: {
    ride: { title: 'ជិះ', hint: 'ចាប់ពី {{fare}}' },
    express: { title: 'ផ្ញើឥវ៉ាន់', hint: 'រហ័ស' },
    ads: { title: 'ទិញលក់', hint: 'ឥតគិតថ្លៃ' },
  },
  noOrdersTitle: 'មិនទាន់មានការកម្ម៉ង់',
  noOrdersMessage: 'ចាប់ផ្ដើមជាមួយហាងនៅជិតអ្នក',
  finishOrder: 'បន្តការកម្ម៉ង់របស់អ្នក',
  reorder: 'កម្ម៉ង់ទៀត',
  openNow: 'កំពុងបើក',
};
