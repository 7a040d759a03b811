"""Runs the `putlog` command, and the shell blocks of the documentation."""

import asyncio
import os
import re
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, redirect_stderr, redirect_stdout
from dataclasses import dataclass
from io import StringIO
from pathlib import Path
from unittest.mock import patch

import httpx

from putlog.cli.main import run_cli

DOCS_DIRECTORY = Path(__file__).parents[3] / "docs"
EXAMPLES_DIRECTORY = DOCS_DIRECTORY / "examples"
START_TIMEOUT_SECONDS = 120


@dataclass
class CommandResult:
    output: str
    # The message of a failed command, or an empty string.
    error: str


def build_environment(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "SIGNING_SECRET": settings.signing_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    if settings.smtp_url:
        environment["SMTP_URL"] = settings.smtp_url.get_secret_value()
    return environment


def run_command_sync(settings, *arguments):
    output = StringIO()
    with patch.dict(os.environ, build_environment(settings)):
        try:
            with redirect_stdout(output), redirect_stderr(output):
                run_cli([str(argument) for argument in arguments])
        except SystemExit as exit_error:
            return CommandResult(output.getvalue(), str(exit_error.code or ""))
    raise AssertionError("run_cli must exit")


async def run_command(settings, *arguments):
    """Use a thread, because the command starts an event loop of its own."""
    return await asyncio.to_thread(run_command_sync, settings, *arguments)


def read_shell_block(page_name, heading):
    section = (DOCS_DIRECTORY / page_name).read_text().split(f"## {heading}\n")[1]
    return re.search(r"```sh\n(.*?)```", section, re.DOTALL)[1]


def run_shell_block(settings, script, directory):
    definition = f'putlog() {{ "{sys.executable}" -m putlog "$@"; }}'
    subprocess.run(
        ["bash", "-ec", f"{definition}\n{script}"],
        cwd=directory,
        env=os.environ | build_environment(settings),
        check=True,
    )


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def serve_api(settings, command=(sys.executable, "-m", "putlog"), **process_options):
    """Yield a client of `putlog serve`, and its process."""
    port = find_free_port()
    process = subprocess.Popen(
        [*command, "serve", "--port", str(port)],
        env=os.environ | build_environment(settings),
        **process_options,
    )
    try:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        transport = httpx.HTTPTransport(retries=3)
        with httpx.Client(
            base_url=f"http://127.0.0.1:{port}", transport=transport, timeout=60
        ) as client:
            while not is_healthy(client):
                assert process.poll() is None, "the server exited"
                assert time.monotonic() < deadline, "the server did not start"
            yield client, process
    finally:
        process.terminate()
        process.wait()


def is_healthy(client):
    try:
        return client.get("/health").is_success
    except httpx.ConnectError:
        return False
