import "./preview.css";

import { registerRootComponent } from "expo";

import { createPreview } from "./createPreview";
import { PreviewPage } from "./PreviewPage";

const preview = createPreview();
window.preview = preview;

registerRootComponent(() => <PreviewPage preview={preview} />);
