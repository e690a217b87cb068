import type { Host } from './host';

interface NativeRequest {
  method: string;
  url: string;
  headers: HeadersInit;
  data: { string?: string };
}

/** The native side of React Native's XMLHttpRequest, for text bodies. */
export function createNetworking({ platform, signal, emitDeviceEvent }: Host) {
  let lastRequestId = 0;

  async function sendRequest(requestId: number, { method, url, headers, data }: NativeRequest) {
    let errorMessage: string | null = null;
    try {
      const response = await fetch(url, { method, headers, body: data.string, signal });
      const responseHeaders = Object.fromEntries(response.headers);
      const text = await response.text();
      emitDeviceEvent('didReceiveNetworkResponse', [
        requestId,
        response.status,
        responseHeaders,
        url,
      ]);
      emitDeviceEvent('didReceiveNetworkData', [requestId, text]);
    } catch (error) {
      errorMessage = String(error);
    }
    if (!signal.aborted) emitDeviceEvent('didCompleteNetworkResponse', [requestId, errorMessage]);
  }

  function sendIosRequest(request: NativeRequest, onStart: (requestId: number) => void): void {
    onStart(++lastRequestId);
    void sendRequest(lastRequestId, request);
  }

  function sendAndroidRequest(
    method: string,
    url: string,
    requestId: number,
    headers: HeadersInit,
    data: NativeRequest['data'],
  ): void {
    void sendRequest(requestId, { method, url, headers, data });
  }

  return { sendRequest: platform === 'ios' ? sendIosRequest : sendAndroidRequest };
}
