import { renderPreviewPage } from "./panel/PreviewPage";
import { BARE_PARAMETER } from "./simulatedDevice";
import { startApp } from "./startApp";

if (new URLSearchParams(location.search).has(BARE_PARAMETER)) startApp();
else renderPreviewPage();
