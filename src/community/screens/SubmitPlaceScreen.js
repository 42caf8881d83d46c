import { submissionSchema } from '@embellie/domain/community/submissions';
import { Formik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { boolean } from 'yup';
import { useServices } from '../../services/ServicesContext.js';
import { useIsOnline } from '../../store/useIsOnline.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { FormScreen } from '../components/FormScreen.js';
import { UploadProgress } from '../components/photos/UploadProgress.js';
import { RequestErrorBanner } from '../components/RequestErrorBanner.js';
import { DraftStatus } from '../components/submissions/DraftStatus.js';
import { DuplicateSheet } from '../components/submissions/DuplicateSheet.js';
import { PublishedVersionSheet } from '../components/submissions/PublishedVersionSheet.js';
import { SubmissionFields } from '../components/submissions/SubmissionFields.js';
import { createValidator } from '../createValidator.js';
import { useSendSubmission } from '../hooks/useSendSubmission.js';
import { EMPTY_DRAFT, selectDraft } from '../store/submissionDraftSlice.js';

const validateSubmission = createValidator(
  submissionSchema.shape({ hasConsent: boolean().isTrue('consentRequired') }),
);

function toFormValues({ placeId, name, category, lat, lon, description, photoIds, track }) {
  const photos = photoIds.map((id) => ({ id, isLocal: false }));
  return { placeId, name, category, lat, lon, description, photos, track, hasConsent: true };
}

/** Route params, both optional: the `center` of the map, or the own pending `submission` to edit. */
export function SubmitPlaceScreen({ account, navigation, route }) {
  const { t } = useTranslation();
  const { ids } = useServices();
  const store = useStore();
  const isOnline = useIsOnline();
  const { center, submission } = route.params ?? {};
  const sender = useSendSubmission(account.uid, submission);
  const assignPlaceId = (draft) => ({ ...draft, placeId: draft.placeId ?? ids.createUuid() });
  const [initialValues] = useState(() =>
    submission ? toFormValues(submission) : assignPlaceId(selectDraft(store.getState())),
  );

  const getModeProps = ({ resetForm }) =>
    submission
      ? { title: t('submissions.edit') }
      : {
          title: t('submissions.title'),
          subtitle: t('submissions.draftSaved'),
          hasDraft: true,
          onSent: () => navigation.replace('MyContributions'),
          headerAction: (
            <DraftStatus onDiscard={() => resetForm({ values: assignPlaceId(EMPTY_DRAFT) })} />
          ),
        };

  return (
    <Formik
      initialValues={initialValues}
      validate={validateSubmission}
      onSubmit={sender.sendSubmission}
    >
      {(formik) => (
        <FormScreen
          {...getModeProps(formik)}
          submitLabel={sender.error ? t('common.retry') : t('submissions.submit')}
          status={
            <>
              {!isOnline && !sender.error && <OfflineNotice message={t('submissions.offline')} />}
              <UploadProgress upload={sender.upload} />
              <RequestErrorBanner error={sender.error} />
            </>
          }
        >
          <SubmissionFields upload={sender.upload} center={center} />
          <DuplicateSheet place={sender.duplicate} onClose={sender.dismissDuplicate} />
          <PublishedVersionSheet prompt={sender.publishedPrompt} />
        </FormScreen>
      )}
    </Formik>
  );
}
