"""The wheel, installed outside the checkout and run as docs/deployment.md describes."""

import ast
import os
import subprocess
import sys
import sysconfig
import venv
import zipfile
from importlib.metadata import PathDistribution, packages_distributions
from pathlib import Path

import pytest
from packaging.requirements import Requirement
from packaging.utils import canonicalize_name
from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.databases import create_temporary_database
from fanchant.database import create_unpooled_engine
from fanchant.models.sources import Source
from tests.factories import create_content_item
from tests.integration.processes import find_program

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    command = [find_program("poetry"), "build", "--format", "wheel", "--output", output_directory]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    [path] = output_directory.glob("*.whl")
    return path


@pytest.fixture
def wheel(wheel_path):
    with zipfile.ZipFile(wheel_path) as archive:
        yield archive


@pytest.fixture
def python_path(wheel_path, tmp_path):
    """A new environment with the wheel. A .pth file adds the installed dependencies."""
    directory = tmp_path / "environment"
    venv.create(directory, symlinks=True)
    python_path = directory / "bin/python"
    pip = [sys.executable, "-m", "pip", "--python", python_path]
    subprocess.run([*pip, "install", "--no-index", "--no-deps", wheel_path], check=True)
    # Python ignores the .pth files of the added directory, so the checkout stays off sys.path.
    [site_directory] = directory.glob("lib/*/site-packages")
    (site_directory / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    return python_path


@pytest.fixture
def production_environment(production_environment):
    with create_temporary_database(production_environment["DATABASE_URL"]) as database_url:
        yield production_environment | {"DATABASE_URL": database_url}


@pytest.fixture
def migrated_database_url(python_path, production_environment, tmp_path):
    for command_name in ("migrate", "load-catalog"):
        command = [python_path.with_name("fanchant"), command_name]
        subprocess.run(command, cwd=tmp_path, env=os.environ | production_environment, check=True)
    return production_environment["DATABASE_URL"]


@pytest.fixture
async def content_item(migrated_database_url, clock):
    """Stands in for ingestion. The catalog's sources are real sites, so they are paused."""
    engine = create_unpooled_engine(migrated_database_url)
    async with AsyncSession(engine) as session, session.begin():
        await session.exec(update(Source).values(is_paused=True))
        return await create_content_item(session, published_at=clock.now)


def list_imported_packages(wheel):
    module_names = set()
    for file_name in filter(lambda name: name.endswith(".py"), wheel.namelist()):
        for node in ast.walk(ast.parse(wheel.read(file_name))):
            if isinstance(node, ast.Import):
                module_names.update(alias.name for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                module_names.add(node.module)
    return {name.partition(".")[0] for name in module_names}


def list_declared_packages(wheel):
    [metadata] = (path for path in zipfile.Path(wheel).iterdir() if path.suffix == ".dist-info")
    declared_names = {
        canonicalize_name(Requirement(line).name) for line in PathDistribution(metadata).requires
    }
    return {
        package
        for package, distribution_names in packages_distributions().items()
        if declared_names.intersection(map(canonicalize_name, distribution_names))
    }


def test_wheel_holds_the_files_of_fanchant_and_no_others(wheel):
    expected_names = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "fanchant").rglob("*")
        if path.is_file() and path.suffix != ".pyc"
    }

    # The fanchant-<version> directories hold the metadata and the launcher.
    package_names = {name for name in wheel.namelist() if not name.startswith("fanchant-")}
    assert package_names == expected_names


def test_every_import_is_a_declared_dependency(wheel):
    available_packages = {"fanchant", *sys.stdlib_module_names, *list_declared_packages(wheel)}

    assert list_imported_packages(wheel) - available_packages == set()


async def test_installed_api_serves_the_catalog_and_the_feed(content_item, start_api, http_client):
    api_url = start_api().url

    catalog = await http_client.get(f"{api_url}/artists")
    feed = await http_client.get(f"{api_url}/feed", params={"artists": "twice"})

    assert "twice" in [artist["id"] for artist in catalog.json()["items"]]
    assert [item["id"] for item in feed.json()["items"]] == [str(content_item.id)]


async def test_installed_worker_runs_the_jobs_of_beat(content_item, start_worker, start_beat):
    worker, beat = start_worker(), start_beat()

    await worker.wait_for_records(event="job_finished")

    assert worker.find_records(level="error") + beat.find_records(level="error") == []
