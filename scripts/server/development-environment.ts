import { DEVELOPMENT_SERVER_DIRECTORY } from "@/scripts/server/python";

/** The variables that make a Python process use the settings and stand-ins in dev/server. */
export const DEVELOPMENT_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: "development.settings",
  PYTHONPATH: DEVELOPMENT_SERVER_DIRECTORY,
  PYTHONUNBUFFERED: "1",
};

/** The same values as dev/server/development/codes.py. */
export const TEST_EMAIL_DOMAIN = "example.test";
export const TEST_CODE = "246810";
