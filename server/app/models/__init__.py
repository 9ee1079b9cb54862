"""Imports every model module, so that `Base.metadata` always holds the whole schema."""

from importlib import import_module
from pkgutil import iter_modules

for module in iter_modules(__path__):
    import_module(f"{__name__}.{module.name}")
