// The development build comes from the root configuration; this project only serves its bundle.
export default {
  name: 'Embellie',
  slug: 'embellie',
  scheme: 'embellie',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'dark',
  extra: { hasAndroidMapsKey: Boolean(process.env.ANDROID_MAPS_API_KEY) },
};
