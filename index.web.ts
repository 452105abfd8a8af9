import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { acquireTabLock } from "@/src/services/platform/web/tab-lock";
import { createWebServices } from "@/src/services/platform/web/web-services";

// The API server also serves the web app.
const services = createWebServices({ apiUrl: window.location.origin });
const tabLock = acquireTabLock();

registerRootComponent(() => createElement(App, { services, tabLock }));
