import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { durationsMs, illustrations, tints, type IllustrationName, type TintName } from '../theme';

export type PhotoVariant = 'thumbnail' | 'full';

export function usePhotoUri(photoUrl: string | null, variant: PhotoVariant): string | null {
  const { functionsUrl } = useServices().backend;
  return photoUrl && `${functionsUrl}${photoUrl}${variant === 'thumbnail' ? '/thumbnail' : ''}`;
}

interface PhotoProps {
  photoUrl: string | null;
  variant?: PhotoVariant;
  /** Shown on `tint` while the photo loads and when it is missing. */
  fallback: IllustrationName;
  tint: TintName;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  photoUrl,
  variant = 'thumbnail',
  fallback,
  tint,
  label,
  style,
}: PhotoProps) {
  const uri = usePhotoUri(photoUrl, variant);
  return (
    <View style={[styles.frame, { backgroundColor: tints[tint] }, style]}>
      <Image
        accessibilityLabel=""
        source={illustrations[fallback]}
        contentFit="contain"
        style={styles.fallback}
      />
      {uri && (
        <Image
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          source={{ uri }}
          recyclingKey={uri}
          transition={durationsMs.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  fallback: { width: '55%', height: '55%' },
});
