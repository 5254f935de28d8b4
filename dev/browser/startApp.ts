import "./systemBars.css";

import { browserLocalPersistence } from "firebase/auth";

import { registerApp } from "@/app/register-app";
import { createEmulatorServices } from "@/dev/emulatorServices";
import { getUrl, inferEndpoints } from "@/dev/endpoints";

import { BrowserMapView } from "./map/BrowserMapView";
import { createBrowserDependencies } from "./standIns/browserDependencies";
import { controlsStore, outputStore, pushTaps, scans } from "./standIns/controls";

export const startApp = (): void => {
  const endpoints = inferEndpoints("browser", location.host);
  const deviceDependencies = createBrowserDependencies({
    fakeServicesUrl: getUrl(endpoints, "fakeServices"),
  });

  window.simulatedDevice = { controlsStore, outputStore, scans, pushTaps };
  document.body.classList.add("device-screen");

  registerApp({
    ...deviceDependencies,
    ...createEmulatorServices(endpoints, browserLocalPersistence),
    MapView: BrowserMapView,
  });
};
