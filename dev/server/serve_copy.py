"""Serves a private copy of DATABASE_URL on a free port, until standard input closes."""

import os
import socket
import sys
import threading

import uvicorn

from databases import create_database, drop_database, get_database_name, replace_database_name
from putlog.app import create_app
from putlog.settings import Settings


def stop_at_end_of_input(server: uvicorn.Server) -> None:
    sys.stdin.read()
    server.should_exit = True


if __name__ == "__main__":
    template_name = get_database_name(Settings().database_url)
    copy_url = replace_database_name(Settings().database_url, f"{template_name}_{os.getpid()}")
    create_database(copy_url, template_name)
    try:
        listener = socket.create_server(("127.0.0.1", 0))
        app = create_app(Settings(database_url=copy_url, database_pool_size=4))
        server = uvicorn.Server(uvicorn.Config(app, log_level="error", timeout_graceful_shutdown=1))
        threading.Thread(target=stop_at_end_of_input, args=[server], daemon=True).start()
        print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
        server.run([listener])
    finally:
        drop_database(copy_url)
