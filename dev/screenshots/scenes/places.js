async function openCastle({ findByRole, open, pressButton, t }) {
  await open();
  await findByRole('searchbox', t('explore.search')).fill('menthon');
  await pressButton(/Menthon.*(Castle|Château) ·/);
}

export const scenes = {
  async detail(preview) {
    await openCastle(preview);
    await preview.capture('detail');
    await preview.scrollBy(600);
    await preview.capture('detail-scrolled');
    await preview.setOffline();
    await preview.scrollBy(-600);
    await preview.capture('detail-offline');
  },

  async weatherError(preview) {
    await preview.failFunction('getForecast');
    await openCastle(preview);
    await preview.capture('weather-error');
  },

  async removed({ open, capture, t, waitForText }) {
    await open({ link: 'embellie://place/removed' });
    await waitForText(t('places.removed'));
    await capture();
  },
};
