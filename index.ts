import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { nativePasskeys } from "@/src/services/platform/native/native-passkeys";
import { createNativeServices } from "@/src/services/platform/native/native-services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must hold the server's address at build time.");

const services = createNativeServices({ apiUrl, passkeys: nativePasskeys });

registerRootComponent(() => createElement(App, { services }));
