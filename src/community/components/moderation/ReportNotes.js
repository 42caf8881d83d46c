import { useTranslation } from 'react-i18next';
import { IconText } from '../../../ui/IconText.js';
import { colors } from '../../../ui/theme.js';
import { useLiveList } from '../../hooks/useLiveList.js';

/** The first reports of the content of a queue `entry`. */
export function ReportNotes({ entry: { targetType, targetId } }) {
  const { t } = useTranslation();
  const { items } = useLiveList('contentReports', { targetType, targetId });

  return items.map(({ id, reason, note }) => (
    <IconText key={id} icon="flag" iconColor={colors.dangerText}>
      {[t(`community.report.reasons.${reason}`), note].filter(Boolean).join(' · ')}
    </IconText>
  ));
}
