import type { orders as english } from '../en/orders';
import type { Translation } from '../types';

export const orders: Translation<typeof english> = {
  errors: {
    store_closed: 'ហាងនេះកំពុងបិទ។',
    address_out_of_range: 'ហាងនេះដឹកជញ្ជូនក្នុងចម្ងាយ {{limit}} គម។ សូមជ្រើសអាសយដ្ឋានជិតជាងនេះ។',
    below_minimum_order: 'ការកម្ម៉ង់អប្បបរមាគឺ {{minimum}}។ សូមបន្ថែម {{shortfall}} ទៀត។',
    product_unavailable: 'ទំនិញខ្លះក្នុងកន្ត្រករបស់អ្នកអស់ហើយ។',
    price_changed: 'តម្លៃបានផ្លាស់ប្ដូរ។ សូមពិនិត្យតម្លៃសរុបថ្មី។',
    order_status_changed: 'ស្ថានភាពការកម្ម៉ង់បានផ្លាស់ប្ដូរ ដូច្នេះមិនអាចធ្វើបានទៀតទេ។',
    delivery_code_incorrect: 'លេខកូដមិនត្រឹមត្រូវទេ។ អាចសាកបាន {{count}} ដងទៀត។',
    delivery_code_locked: 'លេខកូដត្រូវបានចាក់សោ។ សូមឲ្យអ្នកផ្ញើបង្កើតលេខកូដថ្មី។',
  },
};
