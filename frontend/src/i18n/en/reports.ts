export const reports = {
  titles: {
    order: 'Report a problem',
    ad: 'Report ad',
  },
  topics: {
    wrongItems: 'Wrong or missing items',
    late: 'Very late',
    conduct: 'Unsafe or rude',
    payment: 'Wrong amount',
    scam: 'Looks like a scam',
    prohibited: 'Illegal item',
    misleading: 'Wrong details',
    offensive: 'Offensive',
  },
  reasonLabel: 'What happened?',
  hint: 'Only our support team reads this.',
  send: 'Send report',
  sent: 'Thank you. Our team will look into it.',
};
