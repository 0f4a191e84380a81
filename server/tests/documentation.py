"""Reads docs/deployment.md, so that the tests check what an operator is told."""

import re
import shlex
from pathlib import Path

DEPLOYMENT_PAGE = (Path(__file__).parents[2] / "docs/deployment.md").read_text(encoding="utf-8")


def get_documented_command(process_name):
    return shlex.split(re.search(rf"^\| {process_name} .*`(.+)`", DEPLOYMENT_PAGE, re.MULTILINE)[1])


def get_documented_defaults():
    """Return the Default column of the settings table, by variable name."""
    return dict(re.findall(r"^\| `([A-Z0-9_]+)` +\| (\S+)", DEPLOYMENT_PAGE, re.MULTILINE))


def get_documented_bucket_policy():
    return re.search(r"```json\n(.+?)```", DEPLOYMENT_PAGE, re.DOTALL)[1]
