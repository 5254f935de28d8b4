import "./panel.css";

import { type ReactElement, useState } from "react";
import { createRoot } from "react-dom/client";
import { useWindowDimensions } from "react-native";

import { BARE_PARAMETER, SCREEN_SIZES, type ScreenSizeName } from "../simulatedDevice";
import { DeviceSections } from "./DeviceSections";
import { SelectField } from "./fields";
import { LoginSection } from "./LoginSection";

const PANEL_AND_MARGIN_WIDTH = 460;
const MARGIN_HEIGHT = 64;
const MIN_SCALE = 0.4;

const SIZE_LABELS: Record<ScreenSizeName, string> = {
  phone: "Phone",
  smallPhone: "Small phone",
  tablet: "Tablet",
  portraitTablet: "Tablet, upright",
};

const COLOR_SCHEME_LABELS = { light: "Light", dark: "Dark" };

const PreviewPage = (): ReactElement => {
  const [sizeName, setSizeName] = useState<ScreenSizeName>("phone");
  const [colorScheme, setColorScheme] = useState<"light" | "dark">("light");
  // A reload keeps the frame's window object and replaces its document, so the document is the state.
  const [appDocument, setAppDocument] = useState<Document | null>(null);
  const windowSize = useWindowDimensions();

  const { width, height } = SCREEN_SIZES[sizeName];
  const fitScale = Math.min(
    (windowSize.width - PANEL_AND_MARGIN_WIDTH) / width,
    (windowSize.height - MARGIN_HEIGHT) / height,
  );
  const scale = Math.max(MIN_SCALE, Math.min(1, fitScale));
  const device = appDocument?.defaultView?.simulatedDevice;

  return (
    <main className="preview">
      <div className="preview-frame" style={{ width: width * scale, height: height * scale }}>
        <iframe
          title="Putlog"
          src={`/?${BARE_PARAMETER}`}
          style={{ width, height, colorScheme, transform: `scale(${scale})` }}
          onLoad={(event) => setAppDocument(event.currentTarget.contentDocument)}
        />
      </div>
      <aside className="preview-panel">
        <h1>Putlog preview</h1>
        {appDocument && <LoginSection appDocument={appDocument} />}
        <section>
          <h2>Device</h2>
          <SelectField label="Screen" value={sizeName} options={SIZE_LABELS} onChange={setSizeName} />
          <SelectField
            label="System theme"
            value={colorScheme}
            options={COLOR_SCHEME_LABELS}
            onChange={setColorScheme}
          />
          <button onClick={() => appDocument?.location.reload()}>Kill and restart the app</button>
        </section>
        {device && <DeviceSections device={device} />}
      </aside>
    </main>
  );
};

export const renderPreviewPage = (): void => {
  const container = document.getElementById("root");
  if (!container) throw new Error('The page has no element with id "root".');
  createRoot(container).render(<PreviewPage />);
};
