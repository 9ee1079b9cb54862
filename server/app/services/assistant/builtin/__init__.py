"""The built-in English engine: turns what the grammar reads into replies."""
