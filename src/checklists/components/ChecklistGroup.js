import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../ui/ListGroup.js';
import { SectionTitle } from '../../ui/SectionTitle.js';
import { ChecklistRow } from './ChecklistRow.js';

export function ChecklistGroup({ checklistId, title, items }) {
  const { t } = useTranslation();
  if (items.length === 0) return null;

  const count = items.filter((item) => item.checked).length;
  return (
    <>
      <SectionTitle
        title={title}
        detail={t('checklists.groupProgress', { count, total: items.length })}
      />
      <ListGroup>
        {items.map(({ itemId, source, label, reason, checked }) => (
          <ChecklistRow
            key={itemId}
            checklistId={checklistId}
            itemId={itemId}
            source={source}
            customLabel={source === 'custom' ? label : undefined}
            reason={reason}
            isChecked={Boolean(checked)}
          />
        ))}
      </ListGroup>
    </>
  );
}
