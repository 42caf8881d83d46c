/** ISO 3166-1 codes of the countries that the app covers. The town import loads these. */
export const COUNTRY_CODES = ['FR', 'BE', 'CH', 'ES', 'DE', 'GB'];
