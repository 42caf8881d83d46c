/** The page that credits each data source, by the source's translation key. */
export const CREDIT_URLS = {
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  openMeteo: 'https://open-meteo.com/',
  geoNames: 'https://www.geonames.org/',
  naturalEarth: 'https://www.naturalearthdata.com/',
  srtm: 'https://www.earthdata.nasa.gov/data/instruments/srtm',
};
