import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AdUnavailable } from './AdUnavailable';
import { EditAdForm } from './EditAdForm';
import { NewAdForm } from './NewAdForm';
import { useLiveAd } from './useLiveAd';
import { QueryView, ScreenHeader, ScrollScreen } from '../../components';
import { useCurrentUser } from '../../services/session';

/** Edits the ad named by the `adId` parameter, or posts a new one without it. */
export function PostAdScreen() {
  const { t } = useTranslation();
  const { adId } = useLocalSearchParams<{ adId?: string }>();
  const user = useCurrentUser();
  const query = useLiveAd(adId ?? null);
  const ad = query.data;

  if (!adId) return <NewAdForm />;
  if (ad?.ownerId === user.id && ad.state !== 'removed') return <EditAdForm ad={ad} />;
  return (
    <ScrollScreen header={<ScreenHeader title={t('ads.form.editTitle')} />}>
      <QueryView query={query}>{() => <AdUnavailable />}</QueryView>
    </ScrollScreen>
  );
}
