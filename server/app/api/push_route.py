from collections.abc import Callable, Coroutine
from typing import Any

from anyio import Semaphore
from fastapi import Request, Response
from fastapi.routing import APIRoute

MAX_CONCURRENT_PUSH_COUNT = 8

_push_semaphore = Semaphore(MAX_CONCURRENT_PUSH_COUNT)


class PushRoute(APIRoute):
    """A route that handles `MAX_CONCURRENT_PUSH_COUNT` requests at a time. The rest wait unparsed.

    A parsed push is many times the size of its body, so this bounds a worker's memory.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_bounded_request(request: Request) -> Response:
            # Read first, so that a slow upload does not hold the semaphore.
            await request.body()
            async with _push_semaphore:
                return await handle_request(request)

        return handle_bounded_request
