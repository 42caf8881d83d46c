import { openTrip } from '../tripScenes.js';

export const scenes = {
  async trip(preview) {
    const { t, capture, findByRole, pressButton } = preview;
    await openTrip(preview, { name: 'Golfe du Morbihan', startOffset: 3 });
    await pressButton(t('checklists.title'));
    await findByRole('checkbox', t('checklists.items.comfortableShoes')).click();
    await capture('trip');
    await preview.fillField(t('checklists.newItem'), 'K-Way');
    await pressButton(t('checklists.add'));
    await preview.scrollBy(2000);
    await capture('custom-item');
    await preview.scrollBy(-2000);
    await preview.setOffline(true);
    await capture('offline');
  },

  async distantTrip(preview) {
    await openTrip(preview, { name: 'Golfe du Morbihan', startOffset: 150 });
    await preview.capture('typical-weather');
  },

  async place(preview) {
    const { t, capture, pressButton } = preview;
    await preview.open();
    await pressButton(/Palais de l/);
    await preview.scrollBy(300);
    await capture('climate');
    await pressButton(t('checklists.title'));
    await capture('place');
  },
};
