import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button.js';
import { Chip } from '../../ui/Chip.js';
import { layout } from '../../ui/layout.js';
import { Sheet } from '../../ui/Sheet.js';
import { CategoryChips } from './CategoryChips.js';

/** The chip and the sheet that restrict the search to some categories. */
export function CategoryFilter({ categories, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function getLabel() {
    if (categories.length === 0) return t('explore.filters.type');
    if (categories.length === 1) return t(`categories.${categories[0]}`);
    return t('explore.filters.typeCount', { count: categories.length });
  }

  return (
    <>
      <Chip
        hasMenu
        label={getLabel()}
        isSelected={categories.length > 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('explore.filters.typeTitle')}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button
              variant="secondary"
              label={t('explore.clear')}
              isDisabled={categories.length === 0}
              onPress={() => onChange([])}
              style={layout.grow}
            />
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} style={layout.grow} />
          </>
        }
      >
        <CategoryChips value={categories} onChange={onChange} />
      </Sheet>
    </>
  );
}
