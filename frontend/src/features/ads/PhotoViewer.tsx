import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { AppText, IconButton, Row, usePhotoUri } from '../../components';
import { colors, spacing } from '../../theme';

const MAX_ZOOM_SCALE = 4;

// The gallery limits panning to the size of its item, so the item has the photo's proportions.
function FittedPhoto({ photoUrl, label }: { photoUrl: string; label: string }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  const { width, height } = useWindowDimensions();
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={usePhotoUri(photoUrl, 'full')}
      contentFit="contain"
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, { width, height })}
    />
  );
}

interface PhotoViewerProps {
  photoUrls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos with swipe, pinch and double-tap zoom. */
export function PhotoViewer({ photoUrls, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const getLabel = (index: number) =>
    t('ads.detail.openPhoto', { position: index + 1, total: photoUrls.length });
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar style="light" />
        <Gallery
          data={photoUrls}
          initialIndex={initialIndex}
          maxScale={MAX_ZOOM_SCALE}
          keyExtractor={(photoUrl) => photoUrl}
          renderItem={(photoUrl, index) => (
            <FittedPhoto photoUrl={photoUrl} label={getLabel(index)} />
          )}
          onIndexChange={setActiveIndex}
          onSwipe={(direction) => direction === 'down' && onClose()}
        />
        <Row justify="space-between" style={[styles.bar, { top: top + spacing.md }]}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
            testID="close-viewer"
          />
          <AppText variant="bodyStrong" color="textInverse">
            {getLabel(activeIndex)}
          </AppText>
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.textPrimary },
  bar: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    pointerEvents: 'box-none',
  },
});
