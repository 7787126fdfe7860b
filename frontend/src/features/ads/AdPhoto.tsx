import type { AdSummary } from '@super-delivery/domain';
import type { StyleProp, ViewStyle } from 'react-native';

import { AD_ART } from './adArt';
import { Photo, type PhotoVariant } from '../../components';

interface AdPhotoProps {
  ad: Pick<AdSummary, 'category' | 'photoUrl'>;
  variant?: PhotoVariant;
  style?: StyleProp<ViewStyle>;
}

/** The photo of an ad, or the illustration of its category. */
export function AdPhoto({ ad, ...props }: AdPhotoProps) {
  const { name, tint } = AD_ART[ad.category];
  return <Photo photoUrl={ad.photoUrl} fallback={name} tint={tint} {...props} />;
}
