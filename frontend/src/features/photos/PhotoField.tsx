import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoSourceButtons } from './PhotoSourceButtons';
import { TileButton, UploadErrorNotice, UploadTile } from './PhotoTiles';
import { usePhotoUploads, type UploadCallbacks } from './usePhotoUploads';
import { AppText, Column, Photo } from '../../components';
import { radius, type IllustrationName, type TintName } from '../../theme';

interface PhotoFieldProps extends Pick<UploadCallbacks, 'onBusyChange'> {
  label: string;
  value: string | null;
  onChange: (photoUrl: string | null) => void;
  fallback: IllustrationName;
  tint: TintName;
}

/** A form field for one optional photo. */
export function PhotoField({
  label,
  value,
  onChange,
  onBusyChange,
  fallback,
  tint,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const { uploads, addUploads, removeUpload, retryUpload } = usePhotoUploads({
    onUploaded: onChange,
    onBusyChange,
  });
  const [upload] = uploads;

  function replaceUpload(localUris: string[]) {
    if (upload) removeUpload(upload.requestId);
    addUploads(localUris);
  }

  return (
    <Column gap="sm">
      <AppText variant="captionStrong">{label}</AppText>
      {upload ? (
        <UploadTile
          upload={upload}
          style={styles.photo}
          onRetry={() => retryUpload(upload)}
          onRemove={() => removeUpload(upload.requestId)}
        />
      ) : (
        <View>
          <Photo
            photoUrl={value}
            variant="full"
            fallback={fallback}
            tint={tint}
            label={label}
            style={styles.photo}
          />
          {value && (
            <TileButton
              icon="close"
              corner="topRight"
              label={t('photos.remove')}
              onPress={() => onChange(null)}
              testID="photo-remove"
            />
          )}
        </View>
      )}
      <UploadErrorNotice uploads={uploads} />
      <PhotoSourceButtons maxCount={1} onPick={replaceUpload} />
    </Column>
  );
}

const styles = StyleSheet.create({ photo: { height: 150, borderRadius: radius.card } });
