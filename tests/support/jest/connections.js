/** An emulator can close an idle connection just as a test reuses it, so none is kept open. */
module.exports = function fetchWithoutKeepAlive(url, options = {}) {
  return fetch(url, { ...options, headers: { ...options.headers, connection: 'close' } });
};
