import { useTranslation } from 'react-i18next';

import { RoleTabs } from '../../components';

export function MerchantTabs() {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'orders', label: t('common.tabs.orders'), icon: 'receipt' },
        { name: 'catalogue', label: t('common.tabs.catalogue'), icon: 'restaurant' },
        { name: 'sales', label: t('common.tabs.sales'), icon: 'stats-chart' },
        { name: 'account', label: t('common.tabs.account'), icon: 'person' },
      ]}
    />
  );
}
