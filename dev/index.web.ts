import { registerDevApp } from "@/dev/register-dev-app";
import { acquireTabLock } from "@/src/services/platform/web/tab-lock";
import { createWebServices } from "@/src/services/platform/web/web-services";

// `npm run dev` sets the port. Without it, the API server itself is serving this page.
const apiUrl = new URL(window.location.origin);
apiUrl.port = process.env.EXPO_PUBLIC_API_PORT ?? apiUrl.port;

registerDevApp(createWebServices({ apiUrl: apiUrl.origin }), {
  tabLock: acquireTabLock(),
  storeMode: new URLSearchParams(window.location.search).get("store"),
});
