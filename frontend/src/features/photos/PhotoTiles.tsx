import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import type { PhotoUpload } from './usePhotoUploads';
import { AppText, Icon, Notice, Touchable, type IconName } from '../../components';
import { formatError } from '../../i18n/format';
import { colors, controlHeight, radius, spacing } from '../../theme';

/** A callable reports no byte counts, so progress advances by stage. */
const STAGE_PROGRESS = { waiting: 0.1, resizing: 0.3, uploading: 0.7 };

interface TileButtonProps {
  icon: IconName;
  label: string;
  corner: 'topRight' | 'bottomLeft';
  onPress: () => void;
  testID?: string;
}

export function TileButton({ icon, label, corner, ...props }: TileButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.cornerButton, styles[corner]]} {...props}>
      <View style={styles.cornerIcon}>
        <Icon name={icon} size={16} color="textInverse" />
      </View>
    </Touchable>
  );
}

interface UploadTileProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onRemove: () => void;
  style: StyleProp<ViewStyle>;
}

export function UploadTile({ upload, onRetry, onRemove, style }: UploadTileProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.tile, style]}>
      <Image
        accessibilityLabel=""
        source={{ uri: upload.localUri }}
        style={StyleSheet.absoluteFill}
      />
      {upload.stage === 'failed' ? (
        <Touchable style={styles.scrim} onPress={onRetry} testID="photo-retry">
          <Icon name="refresh" size={22} color="textInverse" />
          <AppText variant="smallStrong" color="textInverse" align="center">
            {t('common.retry')}
          </AppText>
        </Touchable>
      ) : (
        <View style={styles.scrim} testID="photo-uploading">
          <AppText variant="smallStrong" color="textInverse" align="center">
            {t(`photos.stages.${upload.stage}`)}
          </AppText>
          <View style={styles.progress}>
            <ProgressBar
              aria-label={t(`photos.stages.${upload.stage}`)}
              progress={STAGE_PROGRESS[upload.stage]}
              color={colors.highlight}
            />
          </View>
        </View>
      )}
      <TileButton icon="close" corner="topRight" label={t('photos.remove')} onPress={onRemove} />
    </View>
  );
}

export function UploadErrorNotice({ uploads }: { uploads: PhotoUpload[] }) {
  const { t } = useTranslation();
  const failedUpload = uploads.find(({ stage }) => stage === 'failed');
  if (!failedUpload) return null;
  return (
    <Notice
      tone="error"
      message={t('photos.uploadFailed', { reason: formatError(failedUpload.error) })}
    />
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  progress: { width: '70%', height: 4, overflow: 'hidden', borderRadius: radius.pill },
  cornerButton: {
    position: 'absolute',
    width: controlHeight.touchTarget,
    height: controlHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  cornerIcon: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.textPrimary },
});
