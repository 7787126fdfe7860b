export const account = {
  sections: {
    customer: 'Saved and posted',
    driver: 'Your work',
    merchant: 'Your business',
    app: 'Language and help',
    about: 'About',
  },
  links: {
    addresses: 'Saved addresses',
    favourites: 'Favourites',
    myAds: 'My ads',
    blockedUsers: 'Blocked users',
    vehicle: 'Vehicle and plate',
    store: 'Store details',
  },
  adminSubtitle: 'Applications, reports and orders',
  language: 'Language',
  callSupport: 'Call support',
  cannotCall: 'This device cannot make calls. The number is {{phone}}.',
  version: 'Super Delivery {{version}}',
  profile: {
    title: 'Your profile',
    joined: 'With us since {{date}}',
    name: 'Name',
    nameHints: {
      customer: 'Drivers, stores and people you message see this name.',
      driver: 'Customers see this name when you take their job.',
      merchant: 'Only our team sees this name. Customers see your store’s name.',
    },
    phoneHint: 'You sign in with this number.',
    roleHint: 'Each number has one role. Use another number for another role.',
    saved: 'Your name is saved.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Everything saved only on this phone will be cleared. Your account stays as it is.',
    onlineDriver: 'You will go offline and get no more job offers.',
    unsentActions_one:
      'An order update or message has not been sent yet. If you sign out now, it will be lost.',
    unsentActions_other:
      '{{count}} order updates or messages have not been sent yet. If you sign out now, they will be lost.',
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'You cannot order, post or send messages for now. If you think this is a mistake, talk to our support team.',
  },
  deletion: {
    title: 'Delete my account',
    summary:
      'Your account closes at once and cannot be restored. Your data is usually erased within minutes, and always within 30 days.',
    erasedTitle: 'What we erase',
    erased: {
      profile: 'Your name and phone number',
      customer: 'Your addresses, favourites, ads, photos and chats',
      driver: 'Your vehicle, plate and last position',
      merchant: 'Your store, its catalogue and its photos',
      orders: 'Your personal details on past orders',
      text: 'Your notifications, and what you wrote in reports and ratings',
    },
    keptTitle: 'What we keep',
    kept: {
      totals: 'The dates, items and totals of orders, without your name or phone number',
      suspension:
        'A scrambled code made from your number, so that the suspension also applies to a new account',
    },
    confirmTitle: 'Delete your account for good?',
    confirmMessage:
      'You will be signed out and your personal data will be erased. Only order totals are kept. Signing in again starts a new, empty account.',
    confirm: 'Delete for good',
    keep: 'Keep my account',
    done: 'Your account has been deleted.',
  },
  errors: {
    deletion_blocked_by_order:
      'You have an order in progress. You can delete your account once it is finished or cancelled.',
  },
};
