import type { Ad } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AdPhoto } from './AdPhoto';
import { PhotoViewer } from './PhotoViewer';
import { Tag, Touchable } from '../../components';
import { radius, spacing } from '../../theme';

export function useCoverHeight(hasPhotos: boolean): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width * (hasPhotos ? 1 : 0.7), height / 2);
}

/** The swipeable photos above an ad's details. */
export function AdCover({ ad: { photos, category } }: { ad: Ad }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const height = useCoverHeight(photos.length > 0);
  const [activeIndex, setActiveIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  if (photos.length === 0) return <AdPhoto ad={{ category, photoUrl: null }} style={{ height }} />;
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        keyExtractor={(photoUrl) => photoUrl}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: index * width })}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photoUrl, index }) => (
          <Touchable
            aria-label={t('ads.detail.openPhoto', { position: index + 1, total: photos.length })}
            onPress={() => setViewerIndex(index)}
            testID={`ad-photo-${index}`}
          >
            <AdPhoto ad={{ category, photoUrl }} variant="full" style={{ width, height }} />
          </Touchable>
        )}
      />
      {photos.length > 1 && (
        <Tag
          tone="dark"
          icon="images"
          label={`${activeIndex + 1} / ${photos.length}`}
          style={styles.counter}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photoUrls={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: spacing.screen, bottom: radius.sheet + spacing.md },
});
