// Preloaded into the Firebase CLI in sequential mode. The CLI sends a function's name over IPC and
// then the request over HTTP. On a reused connection, the request can arrive first and run the
// function of the previous call.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
