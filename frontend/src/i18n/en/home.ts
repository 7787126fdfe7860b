export const home = {
  greetings: { morning: 'Good morning,', afternoon: 'Good afternoon,', evening: 'Good evening,' },
  services: {
    ride: { title: 'Ride', hint: 'From {{fare}}' },
    express: { title: 'Express', hint: 'Parcels' },
    ads: { title: 'Buy & Sell', hint: 'Free ads' },
  },
  noOrdersTitle: 'No orders yet',
  noOrdersMessage: 'Start with a store near you',
  finishOrder: 'Finish your order',
  reorder: 'Reorder',
  openNow: 'Open now',
};
