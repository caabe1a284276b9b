from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

http_application = get_asgi_application()

# The consumer imports models, which need the app registry that get_asgi_application loads.
from siteway.notifications.consumers import EventConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": http_application,
        # django-stubs types path() for HTTP views only.
        "websocket": URLRouter([path("api/v1/events", EventConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
