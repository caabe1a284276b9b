"""Test settings. Tests use the database "test_<name of DATABASE_URL>" and their own Redis key prefix."""

import os
import uuid

# A zone with a half-hour offset exposes code that computes days in UTC.
os.environ["TIME_ZONE"] = "Asia/Kolkata"
os.environ["REDIS_KEY_PREFIX"] = f"siteway-test-{uuid.uuid4().hex}"

from dev import settings as development_settings
from dev.settings import *  # noqa: F403

# Concurrency tests open one connection for each thread.
del development_settings.DATABASES["default"]["OPTIONS"]["pool"]

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
PUSH_GATEWAY = "dev.push.FakePushGateway"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
