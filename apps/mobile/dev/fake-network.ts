import type { NetworkMonitor, ServiceAdapters, Unsubscribe } from '../src/platform/service-adapters';
import { createObservable } from '../src/services/observable';

type Fetch = ServiceAdapters['fetch'];

/** Real HTTP, behind a switch and an interceptor. */
export class FakeNetwork implements NetworkMonitor {
  readonly connection = createObservable(true);
  /** Makes the monitor report no connection while requests still get through. */
  isMonitorStuckOffline = false;
  /** Sees every request while connected, and decides whether to call `sendRequest`. */
  interceptRequest = (url: string, init: RequestInit, sendRequest: Fetch): Promise<Response> => sendRequest(url, init);

  constructor(private readonly realFetch: Fetch) {}

  readonly fetch: Fetch = (url, init) => {
    if (!this.connection.getValue()) return Promise.reject(new TypeError('Network request failed'));
    return this.interceptRequest(url, init, this.realFetch);
  };

  setConnected(isConnected: boolean): void {
    this.connection.setValue(isConnected);
  }

  isConnected(): Promise<boolean> {
    return Promise.resolve(this.connection.getValue() && !this.isMonitorStuckOffline);
  }

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.connection.subscribe(() => listener(this.connection.getValue()));
  }
}
