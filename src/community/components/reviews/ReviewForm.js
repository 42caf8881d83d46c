import { MAX_REVIEW_LENGTH, reviewSchema } from '@embellie/domain/community/reviews';
import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../../store/useIsOnline.js';
import { FormTextField } from '../../../ui/FormTextField.js';
import { Text } from '../../../ui/Text.js';
import { useToast } from '../../../ui/ToastProvider.js';
import { createValidator } from '../../createValidator.js';
import { usePlaceName } from '../../hooks/usePlaceName.js';
import { useRefusedDrafts } from '../../hooks/useRefusedDrafts.js';
import { addReview, editReview } from '../../store/contributionActions.js';
import { ApprovalNotice } from '../ApprovalNotice.js';
import { FormScreen } from '../FormScreen.js';
import { RatingField } from './RatingField.js';

const validateReview = createValidator(reviewSchema);

/** Writes the user's review of a place, or edits their pending `review`. A refused one resumes. */
export function ReviewForm({ placeId, review }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const placeName = usePlaceName(placeId);
  const [draft] = useRefusedDrafts('review', placeId);
  const { rating, text } = draft ?? review ?? { rating: 0, text: '' };

  async function saveReview(values) {
    dispatch(review ? editReview(review, values) : addReview(placeId, values));
    showToast({ message: isOnline ? t('reviews.sent') : t('community.queued') });
    return true;
  }

  return (
    <Formik initialValues={{ rating, text }} validate={validateReview} onSubmit={saveReview}>
      {({ values }) => (
        <FormScreen
          title={review ? t('reviews.edit') : t('reviews.write')}
          subtitle={placeName}
          submitLabel={t('community.send')}
        >
          <RatingField />
          <FormTextField
            name="text"
            label={t('reviews.text')}
            placeholder={t('reviews.placeholder')}
            hint={`${values.text.length} / ${MAX_REVIEW_LENGTH}`}
            multiline
          />
          {review && <Text variant="secondary">{t('reviews.editResetsVotes')}</Text>}
          <ApprovalNotice />
        </FormScreen>
      )}
    </Formik>
  );
}
