import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button.js';
import { layout } from '../../../ui/layout.js';
import { spacing } from '../../../ui/theme.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { FormField } from '../FormField.js';
import { PhotoTile } from './PhotoTile.js';

/**
 * The Formik field `photos`, with at most `maxCount` of them. `upload` is a `usePhotoUpload()`.
 * With `isUploadFinal`, an uploaded photo is already a contribution and cannot be removed.
 */
export function PhotosField({ maxCount, upload, isUploadFinal }) {
  const { t } = useTranslation();
  const { values, setValues, isSubmitting } = useFormikContext();
  const { photos } = values;
  const updatePhotos = (update) =>
    setValues((current) => ({ ...current, photos: update(current.photos).slice(0, maxCount) }));
  const removePhoto = (photo) => updatePhotos((all) => all.filter(({ id }) => id !== photo.id));
  const isRemovable = (photo) =>
    !isSubmitting && !(isUploadFinal && upload.getPhotoStatus(photo) === 'uploaded');
  const { isPicking, takePhoto, choosePhotos } = usePhotoPicker((picked) =>
    updatePhotos((all) => [...all, ...picked]),
  );
  const buttonProps = { variant: 'secondary', isDisabled: isSubmitting || isPicking };

  return (
    <FormField
      name="photos"
      label={t('photos.fieldLabel', { photoCount: photos.length, maxCount })}
      hint={t('photos.hint')}
    >
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              number={index + 1}
              status={upload.getPhotoStatus(photo)}
              onRemove={isRemovable(photo) && (() => removePhoto(photo))}
              style={maxCount === 1 ? styles.wideTile : styles.tile}
            />
          ))}
        </View>
      )}
      {photos.length < maxCount && (
        <View style={[layout.row, styles.buttons]}>
          <Button
            {...buttonProps}
            icon="camera-outline"
            label={t('photos.take')}
            onPress={takePhoto}
            style={layout.grow}
          />
          <Button
            {...buttonProps}
            icon="image-multiple-outline"
            label={t('photos.choose')}
            isLoading={isPicking}
            onPress={() => choosePhotos(maxCount - photos.length)}
            style={layout.grow}
          />
        </View>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xxs },
  buttons: { flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: '31.5%', aspectRatio: 1 },
  wideTile: { width: '100%', aspectRatio: 4 / 3 },
});
