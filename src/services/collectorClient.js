const REQUEST_TIMEOUT_MS = 5000;
const ALLOWED_URL = /^(https:\/\/[^\s/]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)(\/\S*)?$/;

/** The app's only network client. It sends nothing unless `baseUrl` is https, or http on loopback. */
export function createCollectorClient(baseUrl = '') {
  const isConfigured = ALLOWED_URL.test(baseUrl);

  async function sendRequest(method, url, data) {
    if (!isConfigured) throw new Error(`baseUrl "${baseUrl}" is not an allowed collector URL`);
    const { default: axios } = await import('axios');
    const response = await axios.request({
      baseURL: baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      withCredentials: false,
      method,
      url,
      data,
    });
    return response.data;
  }

  return {
    isConfigured,
    sendEvents: (batch) => sendRequest('post', '/events', batch),
    reportFormat: (tokens) => sendRequest('post', '/format-reports', { tokens }),
    getFlags: () => sendRequest('get', '/flags'),
  };
}
