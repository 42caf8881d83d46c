import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button.js';

/** Starts following the trail `place`. It is disabled until `place` has loaded. */
export function FollowTrailButton({ place, shouldReplaceScreen, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = shouldReplaceScreen ? navigation.replace : navigation.navigate;

  return (
    <Button
      variant="secondary"
      icon="hiking"
      label={t('directions.trail.follow')}
      isDisabled={!place}
      onPress={() => openScreen('FollowTrail', { place })}
      style={style}
    />
  );
}
