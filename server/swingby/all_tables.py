"""Imports the models module of every package, so that metadata describes the whole schema."""

from importlib import import_module
from pathlib import Path

from swingby.core.tables import Table

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"swingby.{models_path.parent.name}.models")

metadata = Table.metadata
