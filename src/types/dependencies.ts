import type { Clock, Logger } from "./common";
import type {
  AppLifecycle,
  BackgroundScheduler,
  DocumentExporter,
  LocationService,
  NetworkMonitor,
  PermissionService,
  PhotoSource,
  PushService,
  SystemService,
} from "./device";
import type { MapViewComponent } from "./map";
import type { AuthService, MediaStore, ServerGateway } from "./server";
import type { FileStore, KeyValueStore, SqlDriver } from "./storage";
import type { NativeViews } from "./views";

/** What services and the sync layer need. It holds no component, so the background task can use it. */
export interface ServiceDependencies {
  auth: AuthService;
  server: ServerGateway;
  mediaStore: MediaStore;
  pushService: PushService;
  openDatabase(fileName: string): Promise<SqlDriver>;
  secureStore: KeyValueStore;
  fileStore: FileStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  system: SystemService;
  clock: Clock;
  logger: Logger;
  createId(): string;
}

/** Everything that an entry point hands to `registerApp`. */
export interface Dependencies extends ServiceDependencies, NativeViews {
  locationService: LocationService;
  cameraPermission: PermissionService;
  photoSource: PhotoSource;
  documentExporter: DocumentExporter;
  MapView: MapViewComponent;
}
