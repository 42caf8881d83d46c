import { createFormatters } from '../../src/i18n/createFormatters.js';

/** Presses `date` in the trip form's calendar, which shows its month or the one before. */
export async function pressCalendarDate({ findByRole, pressButton, language, t }, date) {
  const label = createFormatters(language, t).formatDate(date, 'long');
  const nextMonthButton = findByRole('button', t('trips.form.nextMonth'));
  await nextMonthButton.waitFor();
  if ((await findByRole('button', label).count()) === 0) await nextMonthButton.click();
  await pressButton(label);
}
