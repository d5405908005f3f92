import socket
import threading
from contextlib import contextmanager

import uvicorn


@contextmanager
def run_server(app):
    """Serve `app` from a thread, and yield its port on 127.0.0.1.

    Unlike `TestClient`, this runs concurrent requests on one event loop, as production does.
    """
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        thread = threading.Thread(target=server.run, args=([server_socket],))
        thread.start()
        try:
            yield server_socket.getsockname()[1]
        finally:
            server.should_exit = True
            thread.join()
