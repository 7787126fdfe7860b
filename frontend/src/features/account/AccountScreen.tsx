import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from './LanguageRow';
import { LegalRows } from './LegalRows';
import { ProfileCard } from './ProfileCard';
import { SessionRows } from './SessionRows';
import { SupportRow } from './SupportRow';
import { AppText, CardGroup, Column, ListRow, ScreenHeader, ScrollScreen } from '../../components';
import { useCurrentUser } from '../../services/session';
import { useSettings } from '../../services/settings';

const ROLE_LINKS = {
  customer: [
    { name: 'addresses', icon: 'location-outline', path: '/addresses' },
    { name: 'favourites', icon: 'heart-outline', path: '/favourites' },
    { name: 'myAds', icon: 'pricetags-outline', path: '/my-ads' },
    { name: 'blockedUsers', icon: 'ban-outline', path: '/blocked-users' },
  ],
  driver: [{ name: 'vehicle', icon: 'bicycle-outline', path: '/driver/vehicle' }],
  merchant: [{ name: 'store', icon: 'storefront-outline', path: '/merchant/store' }],
} as const;

function RowSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { supportPhone } = useSettings();
  return (
    <ScrollScreen
      header={<ScreenHeader isTabRoot title={t('common.tabs.account')} />}
      testID="account-screen"
    >
      <ProfileCard user={user} />
      {user.isAdmin && (
        <CardGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('admin.title')}
            subtitle={t('account.adminSubtitle')}
            onPress={() => router.push('/admin')}
            testID="account-admin"
          />
        </CardGroup>
      )}
      <RowSection title={t(`account.sections.${user.role}`)}>
        <CardGroup>
          {ROLE_LINKS[user.role].map(({ name, icon, path }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`account.links.${name}`)}
              onPress={() => router.push(path)}
            />
          ))}
        </CardGroup>
      </RowSection>
      <RowSection title={t('account.sections.app')}>
        <CardGroup>
          <LanguageRow />
          {supportPhone && <SupportRow phone={supportPhone} />}
        </CardGroup>
      </RowSection>
      <RowSection title={t('account.sections.about')}>
        <LegalRows />
      </RowSection>
      <SessionRows />
      <AppText variant="small" color="textSecondary" align="center" testID="account-version">
        {t('account.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScrollScreen>
  );
}
