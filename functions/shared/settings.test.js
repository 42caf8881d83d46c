import { getIntegerSetting, getRequiredSetting } from './settings.js';

describe('getRequiredSetting', () => {
  it('returns the value without surrounding spaces', () => {
    expect(getRequiredSetting('AI_MODEL', { AI_MODEL: ' small ' })).toBe('small');
  });

  it.each([{}, { FORECAST_API_URL: '' }])('names the setting missing from %j', (environment) => {
    expect(() => getRequiredSetting('FORECAST_API_URL', environment)).toThrow(
      'The server setting FORECAST_API_URL is not set.',
    );
  });
});

describe('getIntegerSetting', () => {
  it('uses the default when the setting is absent', () => {
    expect(getIntegerSetting('BUDGET', 100, {})).toBe(100);
  });

  it('reads an integer', () => {
    expect(getIntegerSetting('BUDGET', 100, { BUDGET: '250' })).toBe(250);
  });

  it('rejects a thousands separator instead of misreading it', () => {
    expect(() => getIntegerSetting('BUDGET', 100, { BUDGET: '10,000' })).toThrow(
      'BUDGET must be a positive integer; received "10,000"',
    );
  });
});
