import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../ui/ProgressBar.js';
import { Text } from '../../../ui/Text.js';

/** The progress of `upload` through the Formik field `photos`, while the form is being sent. */
export function UploadProgress({ upload }) {
  const { t } = useTranslation();
  const { values, isSubmitting } = useFormikContext();
  if (!isSubmitting || !upload.isUploading) return null;

  const photoCount = values.photos.length;
  const uploadedCount = values.photos.filter(
    (photo) => upload.getPhotoStatus(photo) === 'uploaded',
  ).length;
  const number = Math.min(uploadedCount + 1, photoCount);
  const label = t('photos.progress', { number, photoCount });

  return (
    <>
      <Text variant="secondary">{label}</Text>
      {/* A callable reports no bytes, so the photo in flight counts for half. */}
      <ProgressBar progress={(number - 0.5) / photoCount} accessibilityLabel={label} />
    </>
  );
}
