import { MAX_NOTE_LENGTH, REPORT_REASONS } from '@embellie/domain/community/moderation';
import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { object, string } from 'yup';
import { FormTextField } from '../../ui/FormTextField.js';
import { useToast } from '../../ui/ToastProvider.js';
import { ChoiceField } from '../components/ChoiceField.js';
import { FormScreen } from '../components/FormScreen.js';
import { createValidator } from '../createValidator.js';
import { reportContent } from '../store/contributionActions.js';

const validateReport = createValidator(object({ reason: string().required('reasonRequired') }));

/** Route params: `targetType` and `targetId`. */
export function ReportContentScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { targetType, targetId } = route.params;

  async function sendReport(values) {
    dispatch(reportContent({ targetType, targetId, ...values }));
    showToast({ message: t('community.report.done') });
    return true;
  }

  return (
    <Formik
      initialValues={{ reason: '', note: '' }}
      validate={validateReport}
      onSubmit={sendReport}
    >
      <FormScreen
        title={t('community.report.action')}
        subtitle={t(`community.targets.${targetType}`)}
        submitLabel={t('community.report.send')}
      >
        <ChoiceField
          name="reason"
          label={t('community.report.reason')}
          options={REPORT_REASONS.map((value) => ({
            value,
            label: t(`community.report.reasons.${value}`),
          }))}
        />
        <FormTextField
          name="note"
          label={t('community.report.note')}
          hint={t('community.report.hint')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </FormScreen>
    </Formik>
  );
}
