import { Redirect, useLocalSearchParams } from 'expo-router';

import { CreditsPage } from './CreditsPage';
import { PolicyPage } from './PolicyPage';

export function LegalScreen() {
  const { page } = useLocalSearchParams<{ page: string }>();
  if (page === 'terms' || page === 'privacy') return <PolicyPage page={page} />;
  return page === 'credits' ? <CreditsPage /> : <Redirect href="/" />;
}
