// Preloaded into the Firebase CLI and its function processes. A Node server closes a connection
// that is idle for 5 s, and a client whose event loop was blocked meanwhile still writes to it.
const { subscribe } = require('node:diagnostics_channel');

subscribe('http.server.request.start', ({ server }) => {
  server.keepAliveTimeout = 0;
});
