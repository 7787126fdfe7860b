import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoSourceButtons } from './PhotoSourceButtons';
import { TileButton, UploadErrorNotice, UploadTile } from './PhotoTiles';
import { usePhotoUploads, type UploadCallbacks } from './usePhotoUploads';
import { AppText, Column, Photo, Row, Tag } from '../../components';
import { radius, spacing } from '../../theme';

interface PhotoGridFieldProps extends Pick<UploadCallbacks, 'onBusyChange'> {
  label: string;
  maxCount: number;
  value: string[];
  onChange: (photoUrls: string[]) => void;
}

/** A form field for an ordered list of photos, whose first is the cover. */
export function PhotoGridField({
  label,
  maxCount,
  value,
  onChange,
  onBusyChange,
}: PhotoGridFieldProps) {
  const { t } = useTranslation();
  const { uploads, addUploads, removeUpload, retryUpload } = usePhotoUploads({
    onUploaded: (photoUrl) => onChange([...value, photoUrl]),
    onBusyChange,
  });
  const count = value.length + uploads.length;

  function movePhotoEarlier(photoUrl: string, index: number) {
    const photoUrls = value.filter((url) => url !== photoUrl);
    photoUrls.splice(index - 1, 0, photoUrl);
    onChange(photoUrls);
  }

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText variant="captionStrong">{label}</AppText>
        <AppText variant="caption" color="textSecondary" testID="photo-count">
          {t('photos.count', { current: count, limit: maxCount })}
        </AppText>
      </Row>
      {count > 0 && (
        <Row wrap style={styles.grid}>
          {value.map((photoUrl, index) => (
            <View key={photoUrl} style={styles.cell} testID={`photo-${index}`}>
              <View>
                <Photo
                  photoUrl={photoUrl}
                  fallback="camera"
                  tint="ads"
                  label={t('photos.numbered', { number: index + 1 })}
                  style={styles.photo}
                />
                <TileButton
                  icon="close"
                  corner="topRight"
                  label={t('photos.remove')}
                  onPress={() => onChange(value.filter((url) => url !== photoUrl))}
                  testID={`photo-remove-${index}`}
                />
                {index === 0 ? (
                  <Tag tone="light" label={t('photos.cover')} style={styles.coverTag} />
                ) : (
                  <TileButton
                    icon="arrow-back"
                    corner="bottomLeft"
                    label={t('photos.moveEarlier')}
                    onPress={() => movePhotoEarlier(photoUrl, index)}
                    testID={`photo-move-${index}`}
                  />
                )}
              </View>
            </View>
          ))}
          {uploads.map((upload) => (
            <View key={upload.requestId} style={styles.cell}>
              <UploadTile
                upload={upload}
                style={styles.photo}
                onRetry={() => retryUpload(upload)}
                onRemove={() => removeUpload(upload.requestId)}
              />
            </View>
          ))}
        </Row>
      )}
      <UploadErrorNotice uploads={uploads} />
      {count < maxCount && <PhotoSourceButtons maxCount={maxCount - count} onPick={addUploads} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radius.input },
  coverTag: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
