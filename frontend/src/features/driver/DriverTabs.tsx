import { useTranslation } from 'react-i18next';

import { RoleTabs } from '../../components';

export function DriverTabs() {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'home', label: t('common.tabs.home'), icon: 'home' },
        { name: 'earnings', label: t('common.tabs.earnings'), icon: 'wallet' },
        { name: 'account', label: t('common.tabs.account'), icon: 'person' },
      ]}
    />
  );
}
