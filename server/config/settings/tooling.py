"""Settings for the tools that only read the code: mypy, makemigrations and schema generation."""

from config.settings.test import *  # noqa: F403

DATABASES = {}
