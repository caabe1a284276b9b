import gc
from importlib import import_module

from django.conf import settings
from django.core.wsgi import get_wsgi_application

application = get_wsgi_application()

# Django would import the views during each worker's first request. With --preload, workers inherit this import.
import_module(settings.ROOT_URLCONF)
# Exempts the imported modules from garbage collection, which shortens the pauses of its full passes.
gc.freeze()
