/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const PROJECT_ID = "demo-putlog";

export const LOOPBACK_HOST = "127.0.0.1";

export const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
  fakeServices: 9400,
  phone: 8081,
  browser: 8082,
};

export type ServiceName = keyof typeof DEFAULT_PORTS;

/** Where one set of local servers listens. Sets with different offsets can run side by side. */
export interface Endpoints {
  host: string;
  portOffset: number;
}

export const getPort = ({ portOffset }: Endpoints, service: ServiceName): number =>
  DEFAULT_PORTS[service] + portOffset;

export const getAddress = (endpoints: Endpoints, service: ServiceName): string =>
  `${endpoints.host}:${getPort(endpoints, service)}`;

export const getUrl = (endpoints: Endpoints, service: ServiceName): string =>
  `http://${getAddress(endpoints, service)}`;

/** Finds the whole set from the `host:port` address of one of its services. */
export const inferEndpoints = (service: ServiceName, address: string): Endpoints => {
  const [, host, port] = /^(.+):(\d+)$/.exec(address) ?? [];
  if (!host || !port) throw new Error(`Expected the ${service} address as host:port, received "${address}".`);
  return { host, portOffset: Number(port) - DEFAULT_PORTS[service] };
};
