import pytest

from tests.support.command import run_command


@pytest.fixture
def run_in_project(settings, site):
    """Return a function that runs a command with `--project` set to the test's project."""
    return lambda *arguments: run_command(settings, *arguments, "--project", site.project_id)


@pytest.fixture
def import_text(run_in_project, tmp_path):
    def run_import(kind, text, *options, encoding="utf-8"):
        path = tmp_path / "input.csv"
        path.write_bytes(text.encode(encoding))
        return run_in_project("import", kind, path, *options)

    return run_import
