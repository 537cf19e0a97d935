import type { ReactElement } from "react";

import type { Preview } from "../createPreview";
import type { SampleDataName } from "../sampleData/sampleDataSets";
import { PanelButton, PanelSection } from "./PanelControls";

export function AppSection({ preview }: { preview: Preview }): ReactElement {
  async function launchWithSampleData(name: SampleDataName): Promise<void> {
    await preview.completeOnboarding();
    await preview.loadSampleData(name).catch((error: Error) => alert(error.message));
    await preview.relaunchApp();
  }

  return (
    <PanelSection title="App">
      <PanelButton label="Load sample data" onClick={() => launchWithSampleData("typical")} />
      <PanelButton label="Load long content" onClick={() => launchWithSampleData("longContent")} />
      <PanelButton label="Load 5,000 events" onClick={() => launchWithSampleData("large")} />
      <PanelButton label="Cold start" onClick={preview.relaunchApp} />
      <PanelButton label="Fresh install" onClick={preview.eraseApp} />
    </PanelSection>
  );
}
