import type { notifications as english } from '../en/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof english> = {
  title: 'ការជូនដំណឹង',
  unread: 'មិនទាន់អាន',
  emptyTitle: 'មិនមានអ្វីថ្មីទេ',
  emptyMessage: 'ដំណឹងអំពីការកម្ម៉ង់ និងគណនីរបស់អ្នក នឹងបង្ហាញនៅទីនេះ។',
  newOrder: 'អ្នកមានការកម្ម៉ង់ថ្មី',
  openForDetails: 'ចុចដើម្បីមើលព័ត៌មានលម្អិត។',
  adRemoved: 'ការផ្សាយរបស់អ្នកត្រូវបានដកចេញ',
  adRemovedBody: 'វាមិនគោរពតាមលក្ខខណ្ឌរបស់យើងទេ។',
  statuses: {
    placed: 'បានកម្ម៉ង់រួចរាល់',
    accepted: 'ហាងកំពុងរៀបចំ',
    ready: 'ទំនិញរួចរាល់សម្រាប់មកយក',
    requested: 'យើងកំពុងស្វែងរកអ្នកបើកបរ',
    driver_assigned: 'អ្នកបើកបរកំពុងមក',
    arrived: 'អ្នកបើកបរមកដល់ហើយ',
    in_progress: 'ដំណើររបស់អ្នកបានចាប់ផ្ដើម',
    picked_up: 'បានយកហើយ កំពុងដឹកទៅ',
    delivered: 'បានដឹកដល់ហើយ',
    completed: 'អ្នកមកដល់ហើយ',
    rejected: 'ការកម្ម៉ង់មិនត្រូវបានទទួល',
    cancelled: 'ការកម្ម៉ង់ត្រូវបានបោះបង់',
    no_driver: 'គ្មានអ្នកបើកបរទំនេរទេ',
  },
  events: {
    driver_assigned: 'អ្នកបើកបរបានទទួលការដឹក',
    driver_released: 'យើងកំពុងរកអ្នកបើកបរផ្សេង',
    item_removed: 'ទំនិញដែលអស់ត្រូវបានដកចេញ',
    incoming_parcel: 'មានឥវ៉ាន់ផ្ញើមកអ្នក',
    code_locked: 'លេខកូដប្រគល់ត្រូវបានចាក់សោ',
    job_reassigned: 'ផ្នែកជំនួយបានផ្ទេរការងារទៅអ្នកបើកបរផ្សេង',
  },
  approvals: {
    pending: 'ពាក្យស្នើសុំរបស់អ្នកកំពុងត្រូវបានពិនិត្យ',
    approved: 'ពាក្យស្នើសុំរបស់អ្នកត្រូវបានអនុម័ត',
    rejected: 'ពាក្យស្នើសុំរបស់អ្នកមិនត្រូវបានអនុម័ត',
    suspended: 'ការអនុម័តរបស់អ្នកត្រូវបានផ្អាក',
  },
};
