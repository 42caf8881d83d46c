import { CATEGORIES } from '@embellie/domain/categories';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_SUBMISSION_PHOTOS,
} from '@embellie/domain/community/submissions';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui/FormTextField.js';
import { categoryStyles } from '../../../ui/theme.js';
import { ChoiceField } from '../ChoiceField.js';
import { PhotosField } from '../photos/PhotosField.js';
import { ConsentField } from './ConsentField.js';
import { LocationFields } from './LocationFields.js';

export function SubmissionFields({ upload, center }) {
  const { t } = useTranslation();
  const { values } = useFormikContext();

  return (
    <>
      <FormTextField
        name="name"
        label={t('submissions.name')}
        placeholder={t('submissions.namePlaceholder')}
      />
      <ChoiceField
        name="category"
        label={t('submissions.category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`categories.${value}`),
          icon: categoryStyles[value].icon,
          iconColor: categoryStyles[value].color,
        }))}
      />
      <LocationFields center={center} />
      <PhotosField maxCount={MAX_SUBMISSION_PHOTOS} upload={upload} />
      <FormTextField
        name="description"
        label={t('submissions.description')}
        placeholder={t('submissions.descriptionPlaceholder')}
        hint={`${values.description.length} / ${MAX_DESCRIPTION_LENGTH}`}
        multiline
      />
      <ConsentField />
    </>
  );
}
