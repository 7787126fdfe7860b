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
    delivery_code_locked: 'លេខកូដត្រូវបានចាក់សោ។ សូមឱ្យអ្នកផ្ញើបង្កើតលេខកូដថ្មី។',
    too_many_active_orders: 'អ្នកអាចមានការកម្ម៉ង់ត្រឹម {{limit}} ក្នុងពេលតែមួយ។ សូមរង់ចាំឱ្យមួយបញ្ចប់សិន។',
    ride_already_active: 'អ្នកមានដំណើរមួយរួចហើយ។ សូមបញ្ចប់ ឬបោះបង់វាជាមុនសិន។',
    last_order_item: 'នេះជាទំនិញចុងក្រោយ។ សូមបោះបង់ការកម្ម៉ង់វិញ។',
    no_show_too_early: 'សូមរង់ចាំអ្នកដំណើរ {{minutes}} នាទីទៀត។',
    already_rated: 'អ្នកបានវាយតម្លៃការកម្ម៉ង់នេះរួចហើយ។',
    offer_unavailable: 'ការងារនេះលែងមានទៀតហើយ។',
    driver_not_approved: 'អ្នកអាចចាប់ផ្ដើមទទួលការងារបាន ពេលពាក្យស្នើសុំត្រូវបានអនុម័ត។',
    driver_suspended: 'គណនីអ្នកបើកបររបស់អ្នកត្រូវបានផ្អាក។ សូមទាក់ទងផ្នែកជំនួយ។',
    driver_has_active_job: 'សូមបញ្ចប់ ឬប្រគល់ការងារបច្ចុប្បន្នវិញជាមុនសិន។',
  },
};
