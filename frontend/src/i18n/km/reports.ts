import type { reports as english } from '../en/reports';
import type { Translation } from '../types';

export const reports: Translation<typeof english> = {
  titles: {
    order: 'រាយការណ៍បញ្ហា',
    ad: 'រាយការណ៍ការផ្សាយ',
  },
  topics: {
    wrongItems: 'ទំនិញខុស ឬខ្វះ',
    late: 'យឺតខ្លាំង',
    conduct: 'គ្មានសុវត្ថិភាព ឬឈ្លើយ',
    payment: 'ចំនួនប្រាក់ខុស',
    scam: 'ដូចជាការបោកប្រាស់',
    prohibited: 'ទំនិញខុសច្បាប់',
    misleading: 'ព័ត៌មានមិនពិត',
    offensive: 'មិនសមរម្យ',
  },
  reasonLabel: 'តើមានអ្វីកើតឡើង?',
  hint: 'មានតែក្រុមជំនួយរបស់យើងប៉ុណ្ណោះដែលអានសារនេះ។',
  send: 'ផ្ញើរបាយការណ៍',
  sent: 'សូមអរគុណ។ ក្រុមការងារយើងនឹងពិនិត្យមើល។',
};
