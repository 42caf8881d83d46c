async function requestControl({ lat, lon }, options) {
  const url = `${process.env.FORECAST_API_URL}/control?latitude=${lat}&longitude=${lon}`;
  const response = await fetch(url, options);
  const body = await response.json();
  if (!response.ok) throw new Error(`The weather stand-in refused ${url}: ${body.reason}`);
  return body;
}

/**
 * Overrides the weather stand-in at one coordinate. Forecasts are cached, so call it before the
 * first request. For the climate, pass the result of `snapToClimateCell`.
 *
 * @param override any of `days` (partial WeatherDays from today on), `everyDay` (one partial
 *   WeatherDay), `status` (an HTTP error), `isNull` (every value is null) and `delayMs`.
 */
export async function setWeather(coordinate, override) {
  await requestControl(coordinate, { method: 'PUT', body: JSON.stringify(override) });
}

/** Returns `{ forecast, archive }`: how many requests the stand-in received for a coordinate. */
export function countWeatherRequests(coordinate) {
  return requestControl(coordinate);
}
