import {
  DANGER_LIFETIME_MS,
  DANGER_TYPES,
  dangerReportSchema,
  MAX_DANGER_NOTE_LENGTH,
} from '@embellie/domain/community/dangers';
import { submissionSchema } from '@embellie/domain/community/submissions';
import { millisecondsInHour } from 'date-fns/constants';
import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../store/useIsOnline.js';
import { FormTextField } from '../../ui/FormTextField.js';
import { IconText } from '../../ui/IconText.js';
import { colors } from '../../ui/theme.js';
import { useToast } from '../../ui/ToastProvider.js';
import { ChoiceField } from '../components/ChoiceField.js';
import { DangerPositionField } from '../components/dangers/DangerPositionField.js';
import { SightingNotice } from '../components/dangers/SightingNotice.js';
import { FormScreen } from '../components/FormScreen.js';
import { createValidator } from '../createValidator.js';
import { DANGER_ICONS } from '../dangerStyles.js';
import { usePlaceName } from '../hooks/usePlaceName.js';
import {
  addDangerReport,
  editDangerReport,
  resendDangerReport,
} from '../store/contributionActions.js';

const EMPTY_REPORT = { type: '', note: '', lat: null, lon: null };

const validateReport = createValidator(
  dangerReportSchema.concat(submissionSchema.pick(['lat', 'lon'])),
);

/**
 * Route params: `placeId`, and optionally the own `report` whose type and note to edit, or the
 * refused `draft` to send again.
 */
export function ReportDangerScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { placeId, report, draft } = route.params;
  const placeName = usePlaceName(placeId);

  async function saveReport(values) {
    if (report) dispatch(editDangerReport(report, values));
    else if (draft) dispatch(resendDangerReport(draft, values));
    else dispatch(addDangerReport(placeId, values));
    showToast({ message: isOnline ? t('dangers.sent') : t('community.queued') });
    return true;
  }

  return (
    <Formik
      initialValues={report ?? draft ?? EMPTY_REPORT}
      validate={validateReport}
      onSubmit={saveReport}
    >
      <FormScreen
        title={t('dangers.report')}
        subtitle={placeName}
        submitLabel={t('community.send')}
      >
        {draft && <SightingNotice seenAt={draft.seenAt} />}
        <ChoiceField
          name="type"
          label={t('dangers.type')}
          options={DANGER_TYPES.map((value) => ({
            value,
            label: t(`dangers.types.${value}`),
            icon: DANGER_ICONS[value],
            iconColor: colors.dangerText,
          }))}
        />
        {!report && <DangerPositionField placeId={placeId} />}
        <FormTextField
          name="note"
          label={t('dangers.note')}
          placeholder={t('dangers.notePlaceholder')}
          hint={t('dangers.lifetime', { hourCount: DANGER_LIFETIME_MS / millisecondsInHour })}
          maxLength={MAX_DANGER_NOTE_LENGTH}
          multiline
        />
        <IconText icon="phone-alert-outline">{t('dangers.emergency')}</IconText>
      </FormScreen>
    </Formik>
  );
}
