import "./preview.css";

import { registerRootComponent } from "expo";

import { createPreview } from "./createPreview";
import { keepFocusWhileTyping } from "./keepFocusWhileTyping";
import { PreviewPage } from "./PreviewPage";

const preview = createPreview();
window.preview = preview;
keepFocusWhileTyping();

registerRootComponent(() => <PreviewPage preview={preview} />);
