"""Follows the documentation's own commands, from an empty database."""

import json
import os
import re
import shlex
import shutil
import site
import subprocess
import sys
from pathlib import Path

import pytest
from poetry.core.factory import Factory
from poetry.core.masonry.builders.wheel import WheelBuilder
from reportlab.pdfgen.canvas import Canvas

from tests.support.command import (
    EXAMPLES_DIRECTORY,
    build_environment,
    read_shell_block,
    run_command_sync,
    run_shell_block,
    serve_api,
)

NEW_PASSWORD = "a password of my own"
SETUP_HEADING = "From an empty database to a signed-in supervisor"


@pytest.fixture(scope="module")
def create_settings(settings, create_empty_database, tmp_path_factory):
    return lambda: settings.model_copy(
        update={
            "database_url": create_empty_database(),
            "media_directory": tmp_path_factory.mktemp("media"),
        }
    )


@pytest.fixture(scope="module")
def deployment(create_settings, tmp_path_factory):
    """A server that was set up by the documented commands, with a signed-in supervisor."""
    settings, directory = create_settings(), tmp_path_factory.mktemp("setup")
    shutil.copytree(EXAMPLES_DIRECTORY, directory, dirs_exist_ok=True)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.chdir(directory)
        for line in read_shell_block("site-setup.md", SETUP_HEADING).splitlines():
            result = run_command_sync(settings, *shlex.split(line)[1:])
            assert not result.error, line
    password = re.search(r"temporary password (\S+)", result.output)[1]
    with serve_api(settings) as (client, _):
        credentials = {"username": "00117", "password": password, "deviceId": "phone"}
        login = client.post("/auth/login", json=credentials).json()
        client.headers["Authorization"] = f"Bearer {login['accessToken']}"
        client.params = {"projectId": login["user"]["projectIds"][0]}
        change = {"currentPassword": password, "newPassword": NEW_PASSWORD}
        client.post("/auth/password", json=change).raise_for_status()
        yield settings, client


def test_imported_person_reads_the_imported_tags(deployment):
    _, client = deployment

    tags = client.get("/tags").json()["items"]

    assert {tag["code"]: tag["colour"] for tag in tags} == {
        "T-0001": "green",
        "T-0002": "yellow",
        "T-0003": "red",
    }


def test_restored_backup_serves_the_same_data_under_a_new_epoch(
    deployment, create_settings, tmp_path
):
    settings, client = deployment
    Canvas(str(tmp_path / "plan.pdf")).save()
    run_command_sync(settings, "add-document", tmp_path / "plan.pdf", "--project", "Tees Works")
    original = client.get("/documents")
    restored_settings = create_settings()

    run_shell_block(settings, read_shell_block("deploying.md", "Backup"), tmp_path)
    run_shell_block(restored_settings, read_shell_block("deploying.md", "Restore"), tmp_path)

    with serve_api(restored_settings) as (restored_client, _):
        restored_client.headers, restored_client.params = client.headers, client.params
        restored = restored_client.get("/documents")
        file = restored_client.get(f"/media/{restored.json()['items'][0]['fileKey']}")
    assert restored.json() == original.json()
    assert file.content == (tmp_path / "plan.pdf").read_bytes()
    assert restored.headers["X-Sync-Epoch"] != original.headers["X-Sync-Epoch"]


def test_request_log_names_the_route_and_no_credential(settings):
    with serve_api(settings, stdout=subprocess.PIPE, text=True) as (client, process):
        body = {"username": "nobody", "password": NEW_PASSWORD, "deviceId": "phone"}
        client.post("/auth/login?lat=54.6", json=body)
    log = process.stdout.read()

    assert json.loads(log.splitlines()[-1])["route"] == "/auth/login"
    assert not re.search(f"{NEW_PASSWORD}|lat=", log)


def test_installed_wheel_migrates_and_serves(create_settings, tmp_path):
    settings, venv = create_settings(), tmp_path / "venv"
    wheel_name = WheelBuilder.make_in(Factory().create_poetry(Path(__file__).parents[2]), tmp_path)
    subprocess.run([sys.executable, "-m", "venv", venv], check=True)
    install = [
        venv / "bin/pip",
        "install",
        "--quiet",
        "--no-deps",
        "--no-index",
        tmp_path / wheel_name,
    ]
    subprocess.run(install, check=True)
    # This lends the dependencies, but not the checkout, whose own .pth file is not processed.
    next(venv.glob("lib/*/site-packages")).joinpath("lent.pth").write_text(
        site.getsitepackages()[0]
    )

    environment = os.environ | build_environment(settings)
    subprocess.run([venv / "bin/putlog", "migrate"], env=environment, cwd=tmp_path, check=True)

    with serve_api(settings, [venv / "bin/putlog"], cwd=tmp_path) as (client, _):
        credentials = {"username": "nobody", "password": "none", "deviceId": "phone"}
        assert client.post("/auth/login", json=credentials).json()["code"] == "invalid_credentials"
