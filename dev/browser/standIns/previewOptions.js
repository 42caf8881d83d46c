const ANNECY = { lat: 45.8992, lon: 6.1294 };
const query = new URLSearchParams(window.location.search);

function parsePosition(text) {
  const [lat, lon] = text.split(',').map(Number);
  return { lat, lon };
}

/** The stand-ins' initial state, from the preview's query string. */
export const previewOptions = {
  position: query.has('position') ? parsePosition(query.get('position')) : ANNECY,
  locationPermission: query.get('location') ?? 'granted',
  link: query.get('link'),
  portOffset: Number(query.get('portOffset')),
};
