"""Development settings: the production settings with local defaults and without TLS."""

import os

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-0123456789abcdef")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("TIME_ZONE", "Africa/Lagos")
os.environ.setdefault("DATABASE_URL", "postgres://postgres@127.0.0.1:5432/siteway_dev")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.setdefault("REDIS_KEY_PREFIX", "siteway-dev")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("EMAIL_FROM", "Siteway <siteway@example.com>")

from config import settings as production_settings
from config.settings import *  # noqa: F403

SECURE_SSL_REDIRECT = False

# The browser preview is served from another origin, and reads the server's clock from the Date header.
INSTALLED_APPS = [*production_settings.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Date"]
