import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.js';
import { useMemberAction } from '../hooks/useContributorAction.js';

export function ReportPlaceLink({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openReportForm = useMemberAction(() =>
    navigation.navigate('ReportContent', { targetType: 'place', targetId: place.id }),
  );

  return (
    <Button
      variant="text"
      icon="flag-outline"
      label={t('community.report.place')}
      onPress={() => openReportForm()}
    />
  );
}
