import { getTestEnvironment } from '@chairday/dev/environments';
import { NetworkProxy } from './NetworkProxy';

export interface DeviceNetwork {
  listenStream: NetworkProxy;
  reads: NetworkProxy;
  functions: NetworkProxy;
  /** Cuts, or restores, all three. The operating system is not told, as on Wi-Fi without internet. */
  setOffline: (isOffline: boolean) => void;
  stop: () => void;
}

export async function startDeviceNetwork(): Promise<DeviceNetwork> {
  const { ports } = getTestEnvironment();
  const listenStream = await NetworkProxy.start(ports.firestore);
  const reads = await NetworkProxy.start(ports.firestore);
  const functions = await NetworkProxy.start(ports.functions);
  const proxies = [listenStream, reads, functions];
  return {
    listenStream,
    reads,
    functions,
    setOffline: (isOffline) => proxies.forEach((proxy) => proxy.setMode(isOffline ? 'reset' : 'open')),
    stop: () => proxies.forEach((proxy) => proxy.stop()),
  };
}
