// An emulator can close an idle connection just as a test reuses it, so none is kept open.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });

exports.fetchWithoutKeepAlive = (url, options = {}) =>
  fetch(url, { ...options, headers: { ...options.headers, connection: 'close' } });
