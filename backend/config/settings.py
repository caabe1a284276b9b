"""Production settings. Every value that differs between installations comes from the environment."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from environ import Env

from config.environment import get_positive_integer, get_url, get_variable
from siteway.core.enum_names import ENUM_NAME_OVERRIDES

BASE_DIR = Path(__file__).resolve().parent.parent

# The key also signs tokens with HS256, which needs at least 32 bytes.
SECRET_KEY = get_variable("SECRET_KEY", min_length=32)
ALLOWED_HOSTS = [host.strip() for host in get_variable("ALLOWED_HOSTS").split(",")]
TIME_ZONE = get_variable("TIME_ZONE")
USE_I18N = False

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "rest_framework_simplejwt.token_blacklist",
    "drf_spectacular",
    "siteway.core",
    "siteway.locations",
    "siteway.accounts",
    "siteway.notifications",
    "siteway.photos",
    "siteway.fleet",
    "siteway.commute_requests",
    "siteway.tracking",
    "siteway.trips",
    "siteway.journeys",
    "siteway.inspections",
    "siteway.analytics",
    "siteway.trip_suggestions",
    "siteway.imports",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False

# TLS ends at the reverse proxy, which sets X-Forwarded-Proto.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Storage

DATABASES: dict[str, dict[str, Any]] = {"default": Env.db_url_config(get_url("DATABASE_URL"))}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["connect_timeout"] = 10
DATABASES["default"]["OPTIONS"]["pool"] = {
    "min_size": 1,
    "max_size": get_positive_integer("DATABASE_POOL_SIZE", default=8),
    "timeout": 10,
    # The pool doubles its reconnection delay until this timeout, then starts again on the next request. With the
    # default of 300 s it can stay disconnected for two minutes after PostgreSQL has returned.
    "reconnect_timeout": 5,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

MEDIA_ROOT = get_variable("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
POSITION_RETENTION_DAYS: int = get_positive_integer("POSITION_RETENTION_DAYS", default=30)

# Accounts

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["siteway.accounts.hashers.LowMemoryArgon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 10}},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # Rotation stays off: it signs a user out when the reply to a refresh is lost.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
    "CHECK_REVOKE_TOKEN": True,
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["siteway.accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": [
        "rest_framework.permissions.IsAuthenticated",
        "siteway.accounts.permissions.HasAcceptedPrivacyNotice",
        "siteway.core.permissions.HasRequiredRole",
    ],
    "DEFAULT_PARSER_CLASSES": ["siteway.core.parsers.BoundedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "siteway.core.exception_handler.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
    # An error message can echo a lone surrogate from the input, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Siteway API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "COMPONENT_SPLIT_REQUEST": True,
    "GET_LIB_DOC_EXCLUDES": "siteway.core.schema.list_undocumented_base_classes",
    "ENUM_NAME_OVERRIDES": ENUM_NAME_OVERRIDES,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
}

# Jobs and sockets. The short timeouts keep HTTP calls quick while Redis is unreachable.

REDIS_URL = get_url("REDIS_URL")
REDIS_KEY_PREFIX = get_variable("REDIS_KEY_PREFIX", default="siteway")
REDIS_TIMEOUTS = {"socket_timeout": 1, "socket_connect_timeout": 1}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "max_retries": 0,
    # kombu's emulation ends a worker that loses Redis while it holds a task. Periodic tasks find any lost work.
    "ack_emulation": False,
    **REDIS_TIMEOUTS,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = TIME_ZONE
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS}], "prefix": REDIS_KEY_PREFIX},
    }
}

# Notifications

PUSH_GATEWAY: str = get_variable("PUSH_GATEWAY", default="siteway.notifications.push.SocketPushGateway")
vars().update(Env.email_url_config(get_url("EMAIL_URL")))
DEFAULT_FROM_EMAIL = get_variable("EMAIL_FROM", default=f"Siteway <siteway@{ALLOWED_HOSTS[0].lstrip('.')}>")
EMAIL_TIMEOUT = 10

LOG_LEVEL = get_variable("LOG_LEVEL", default="WARNING").upper()
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    # Other libraries stay at WARNING: Pillow's debug messages, for example, contain a photo's GPS tags.
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "siteway": {"level": LOG_LEVEL},
        "celery": {"level": LOG_LEVEL},
        "django": {"handlers": []},
        "django.request": {"level": "ERROR"},
    },
}
