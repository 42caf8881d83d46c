import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';

export function PlaceChecklistLink({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        icon="format-list-checks"
        title={t('checklists.title')}
        subtitle={t('checklists.placeHint')}
        accessibilityLabel={t('checklists.title')}
        onPress={() => navigation.navigate('PlaceChecklist', { place })}
      />
    </ListGroup>
  );
}
