import { MAX_SUBMISSION_PHOTOS, submissionSchema } from '@embellie/domain/community/submissions';
import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../ui/ToastProvider.js';
import { ApprovalNotice } from '../components/ApprovalNotice.js';
import { FormScreen } from '../components/FormScreen.js';
import { PhotosField } from '../components/photos/PhotosField.js';
import { UploadProgress } from '../components/photos/UploadProgress.js';
import { RequestErrorBanner } from '../components/RequestErrorBanner.js';
import { createValidator } from '../createValidator.js';
import { usePhotoUpload } from '../hooks/usePhotoUpload.js';
import { usePlaceName } from '../hooks/usePlaceName.js';
import { deleteContribution } from '../store/contributionActions.js';

const validatePhotos = createValidator(submissionSchema.pick(['photos']));

/** Route params: `placeId`, and optionally `challengeId` and the own photo `replacedId`. */
export function AddPhotoScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { placeId, challengeId, replacedId } = route.params;
  const placeName = usePlaceName(placeId);
  const upload = usePhotoUpload();

  async function sendPhotos({ photos }) {
    const target = { placeId, ...(challengeId && { challengeId }) };
    if (!(await upload.uploadPhotos(photos, target))) return false;
    if (replacedId) dispatch(deleteContribution('photo', replacedId));
    showToast({ message: t('photos.sent', { count: photos.length }) });
    return true;
  }

  return (
    <Formik initialValues={{ photos: [] }} validate={validatePhotos} onSubmit={sendPhotos}>
      <FormScreen
        title={challengeId ? t('challenges.enter') : t('photos.add')}
        subtitle={placeName}
        submitLabel={upload.error ? t('common.retry') : t('community.send')}
        status={
          <>
            <UploadProgress upload={upload} />
            <RequestErrorBanner error={upload.error} />
          </>
        }
      >
        <PhotosField
          maxCount={challengeId || replacedId ? 1 : MAX_SUBMISSION_PHOTOS}
          upload={upload}
          isUploadFinal
        />
        <ApprovalNotice />
      </FormScreen>
    </Formik>
  );
}
