import { Image, type ImageStyle } from 'expo-image';
import { StyleSheet, View, type StyleProp } from 'react-native';

import { illustrations, tints, type IllustrationName, type TintName } from '../theme';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  style?: StyleProp<ImageStyle>;
}

export function Illustration({ name, size, style }: IllustrationProps) {
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      source={illustrations[name]}
      style={[{ width: size, height: size }, style]}
    />
  );
}

interface IllustrationTileProps {
  name: IllustrationName;
  tint: TintName;
  size: number;
  isRound?: boolean;
}

/** An illustration on a tinted square or circle. */
export function IllustrationTile({ name, tint, size, isRound }: IllustrationTileProps) {
  const borderRadius = size * (isRound ? 0.5 : 0.32);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tints[tint] },
      ]}
    >
      <Illustration name={name} size={size * 0.6} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
