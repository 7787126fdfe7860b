import { useTranslation } from 'react-i18next';

import { RoleTabs } from '../../components';
import { useOutboxDelivery } from '../chat/outbox';
import { useUnreadMessageCount } from '../chat/useUnreadMessageCount';

export function CustomerTabs() {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();
  useOutboxDelivery();
  return (
    <RoleTabs
      tabs={[
        { name: 'home', label: t('common.tabs.home'), icon: 'home' },
        { name: 'orders', label: t('common.tabs.orders'), icon: 'receipt' },
        { name: 'ads', label: t('common.tabs.ads'), icon: 'pricetags' },
        {
          name: 'messages',
          label: t('common.tabs.messages'),
          icon: 'chatbubble',
          badgeCount: unreadMessageCount,
        },
        { name: 'account', label: t('common.tabs.account'), icon: 'person' },
      ]}
    />
  );
}
