import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { MediaMode } from "@/dev/fakes/fakeServices";
import type { PermissionState } from "@/src/types/common";

import type { SimulatedDevice } from "../simulatedDevice";
import { CheckboxField, SelectField, TextAction } from "./fields";

const PERMISSIONS = [
  ["locationPermission", "Location"],
  ["cameraPermission", "Camera"],
  ["notificationPermission", "Notifications"],
] as const;

const PERMISSION_LABELS: Record<PermissionState, string> = {
  undetermined: "Not asked yet",
  granted: "Allowed",
  denied: "Denied",
  blocked: "Blocked",
};

const MODE_LABELS: Record<MediaMode, string> = { normal: "Normal", slow: "Slow", refusing: "Refusing" };

const STORAGE_LABELS = { normal: "Normal", full: "Full", failing: "Failing" };

const ACCURACY_LABELS: Record<string, string> = { 6: "6 m", 80: "80 m" };

export const DeviceSections = ({ device }: { device: SimulatedDevice }): ReactElement => {
  const controls = useStore(device.controlsStore);
  const { notifications } = useStore(device.outputStore);
  const setControls = device.controlsStore.setState;

  return (
    <>
      <section>
        <h2>Connection</h2>
        <CheckboxField
          label="Airplane mode"
          isChecked={controls.isAirplaneMode}
          onChange={(isAirplaneMode) => setControls({ isAirplaneMode })}
        />
        <SelectField
          label="Firebase"
          value={controls.serverMode}
          options={MODE_LABELS}
          onChange={(serverMode) => setControls({ serverMode })}
        />
        <SelectField
          label="Media server"
          value={controls.mediaMode}
          options={MODE_LABELS}
          onChange={(mediaMode) => setControls({ mediaMode })}
        />
        <SelectField
          label="Device storage"
          value={controls.storageMode}
          options={STORAGE_LABELS}
          onChange={(storageMode) => setControls({ storageMode })}
        />
      </section>
      <section>
        <h2>Permissions</h2>
        {PERMISSIONS.map(([name, label]) => (
          <SelectField
            key={name}
            label={label}
            value={controls[name]}
            options={PERMISSION_LABELS}
            onChange={(state) => setControls({ [name]: state })}
          />
        ))}
      </section>
      <section>
        <h2>GPS and camera</h2>
        <CheckboxField
          label="GPS has a fix"
          isChecked={controls.hasFix}
          onChange={(hasFix) => setControls({ hasFix })}
        />
        <SelectField
          label="GPS accuracy"
          value={String(controls.accuracyM)}
          options={ACCURACY_LABELS}
          onChange={(accuracy) => setControls({ accuracyM: Number(accuracy) })}
        />
        <CheckboxField
          label="Scanner camera fails"
          isChecked={controls.isCameraFailing}
          onChange={(isCameraFailing) => setControls({ isCameraFailing })}
        />
        <TextAction
          label="Tag number"
          actionLabel="Scan"
          initialText="SC-0142"
          onSubmit={device.scans.emit}
        />
      </section>
      <section>
        <h2>Push notifications</h2>
        {notifications.length === 0 && (
          <p>None received yet. Submit or review a sheet in another browser profile.</p>
        )}
        {notifications.map(({ title, body, timesheetId }, index) => (
          <button key={index} className="preview-push" onClick={() => device.pushTaps.emit(timesheetId)}>
            <strong>{title}</strong>
            {body}
          </button>
        ))}
      </section>
    </>
  );
};
