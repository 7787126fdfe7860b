const createAppConfig = require('@super-delivery/frontend/createAppConfig');

module.exports = {
  ...createAppConfig(__dirname, 'com.superdelivery.app.dev'),
  name: 'Super Delivery Dev',
  slug: 'super-delivery-dev',
  scheme: 'superdelivery-dev',
};
