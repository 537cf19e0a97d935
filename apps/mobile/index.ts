import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createElement } from "react";

import { App } from "./src/App";
import { createNativeServices } from "./src/adapters/createNativeServices";
import { registerBackgroundSync } from "./src/adapters/registerBackgroundSync";
import { createRuntime } from "./src/runtime/createRuntime";

void SplashScreen.preventAutoHideAsync();

const runtime = createRuntime(createNativeServices());
registerBackgroundSync(runtime);
registerRootComponent(() => createElement(App, { runtime, onReady: SplashScreen.hide }));
